import fc from 'fast-check';

import { listContactInfo, redactContactInfo } from '@/lib/core/community/redact';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };

const KEPT_TEXTS = [
  'down from 102.5 to 78.3 kg',
  '2026-03-14',
  '12,500 steps',
  '2.5 5 7.5 10 mg',
  '210-185 lbs',
  '102.5-78.3',
  '93,5 92,8 92,1',
  '14/03/2026',
  '14.03.2026',
  '03-14-2026',
  '2026-03-14 07:30',
  '2026-03-14 - 2026-04-14',
  '14/03/26 210',
  '210 205 199 201',
  '250/180/165',
  '310-220-165',
  '5 10 15 20',
  '7 6 8 5 4 6 7',
  '120/80 118/76',
  '2019-2024',
  '1200-1500',
  '8000-10000 steps',
  '1000000 steps',
  '102.5/78.3/75',
  '2.5/5/7.5/10/12.5/15',
  '289-165-201',
  "5'6 210 185",
  '8500 9200 10100 7800',
  '1200/1400/1600',
  '1450-1680',
  '5000-20000',
  '0700-1500',
  '03-14-26 210 lbs',
  '14.03.26 - 21.03.26',
  '14/03/2026-14/04/2026',
  '03/2025-01/2026',
  '2025-03 - 2026-01',
  'Jan 5 2026 210',
  'looking at outlook, not the scale',
  'walk @ 7.30',
  'lunch@12.30pm',
  'eating @ home.Then a walk',
  'two  spaces\n\nand a new line ',
];

const CONTACTS = [
  'sam@example.com',
  "sam.o'neil+glp@mail.example.co.uk",
  'SAM@EXAMPLE.COM',
  'zoë@exämple.de',
  'sam＠example.com',
  'sam @ example.com',
  'sam (at) example (dot) com',
  'sam at example dot com',
  '<sam@example.com>',
  'sam@gmail',
  'sam@gmail,com',
  'sam@gmail. com',
  'sam @ gmx.de',
  'sam at gmail.com',
  'sam at hotmail.co.uk',
  '079/123 45 67',
  '089/123 456',
  '212/555-0123',
  '06/12/34/56/78',
  '0470/12.34.56',
  '0800-1500-123',
  '090-1234-5678',
  '138 0013 8000',
  '8 (912) 345-67-89',
  '9123 4567',
  '٠٥٠١٢٣٤٥٦٧',
  '९८७६५४३२१०',
  '555-123-4567',
  '555.123.4567',
  '555–123–4567',
  '(555) 123-4567',
  '(555-123-4567)',
  '5551234567',
  '555-1234',
  '1-800-555-0199',
  '+1 (555) 123-4567',
  '+44 (0)20 7946 0958',
  '(+44) 7700 900123',
  '07700 900123',
  '06 12 34 56 78',
  '06.12.34.56.78',
  '030/1234567',
  '612 345 678',
  '98765 43210',
  '5 5 5 1 2 3 4 5 6 7',
  '５５５１２３４５６７',
];

const joinDigits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
const phoneNumber = fc
  .tuple(
    fc.constantFrom('', '+1 ', '+44 '),
    fc.constantFrom('', ' ', '-', '.'),
    ...[3, 3, 4].map(joinDigits),
  )
  .map(([prefix, separator, ...groups]) => prefix + groups.join(separator));
const emailAddress = fc.stringMatching(/^[a-z\d][a-z\d._+-]{0,20}@[a-z]{1,12}\.[a-z]{2,6}$/);

test.each(KEPT_TEXTS)('keeps %j', (text) => {
  expect(redactContactInfo(text)).toBe(text);
});

test.each(CONTACTS)('removes %s', (contact) => {
  expect(redactContactInfo(`Reach me on ${contact} tonight`)).toBe('Reach me on tonight');
});

test('keeps the punctuation after a removal', () => {
  expect(redactContactInfo('Write to sam@example.com, or call 555-123-4567.')).toBe(
    'Write to, or call.',
  );
});

test('keeps a weight beside a phone number', () => {
  expect(redactContactInfo('555-123-4567 78.3 kg')).toBe('78.3 kg');
});

test('removes a phone number that a weight with its unit follows', () => {
  expect(redactContactInfo('555-123-4567 210 lbs')).not.toContain('4567');
});

test('lists what it removes', () => {
  expect(listContactInfo('78.3 kg, sam@example.com or 555–1234')).toEqual([
    'sam@example.com',
    '555–1234',
  ]);
});

test('a post of only contact details becomes empty', () => {
  expect(redactContactInfo('sam@example.com 555-123-4567')).toBe('');
});

test('removes a phone number that an address was splitting', () => {
  expect(redactContactInfo('555 123 sam@example.com 4567')).toBe('');
});

test('removes any contact and keeps the quantities around it', () => {
  const quantity = fc.constantFrom(...KEPT_TEXTS.slice(0, -1));
  fc.assert(
    fc.property(
      quantity,
      fc.oneof(phoneNumber, emailAddress),
      quantity,
      (before, contact, after) => {
        expect(redactContactInfo(`${before} so ${contact} and ${after}`)).toBe(
          `${before} so and ${after}`,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('is idempotent', () => {
  const fragment = fc.oneof(fc.constantFrom(...KEPT_TEXTS, ...CONTACTS, ' '), fc.string());
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const redactedText = redactContactInfo(fragments.join(''));
      expect(redactContactInfo(redactedText)).toBe(redactedText);
    }),
    PROPERTY_OPTIONS,
  );
});
