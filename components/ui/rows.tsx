import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { type ColorName, sizes, spacing } from '@/lib/theme/tokens';

import { AppText, HintText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Divider, Row } from './layout';
import { Touchable } from './Touchable';

type ContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
};

function RowContent({ title, subtitle, icon, leading, trailing, color }: ContentProps) {
  return (
    <>
      <Row gap="md" style={styles.row}>
        {leading ?? (icon && <Icon name={icon} color={color} />)}
        <Column fill>
          <AppText variant="rowTitle" color={color}>
            {title}
          </AppText>
          {subtitle ? <HintText>{subtitle}</HintText> : null}
        </Column>
        {trailing}
      </Row>
      <Divider />
    </>
  );
}

type ListRowProps = ContentProps & { value?: string; onPress?(): void };

/** An open row with a hairline. A pressable row ends in a chevron unless it has its own ending. */
export function ListRow({ value, onPress, trailing, ...content }: ListRowProps) {
  const chevron = onPress && <Icon name="chevron-forward" color="secondaryText" size={18} />;
  const valueText = value === undefined ? undefined : <AppText variant="rowTitle">{value}</AppText>;
  const row = <RowContent {...content} trailing={trailing ?? valueText ?? chevron} />;
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : <View>{row}</View>;
}

type SwitchRowProps = ContentProps & { value: boolean; onChange(value: boolean): void };

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const palette = usePalette();
  const toggle = (
    <Switch
      // Unlike a view, the native switch ignores `aria-label`.
      accessibilityLabel={content.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: palette.action, false: palette.outline }}
      style={styles.switch}
    />
  );
  return (
    <View>
      <RowContent {...content} trailing={toggle} />
    </View>
  );
}

type ChoiceRowProps = ContentProps & {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

const CHOICE_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function ChoiceRow({ role, isSelected, onPress, ...content }: ChoiceRowProps) {
  const name = CHOICE_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress}>
      <RowContent
        {...content}
        trailing={<Icon name={name} color={isSelected ? 'action' : 'outline'} size={26} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: spacing.sm },
  // On iOS a switch aligns itself to the top of its row.
  switch: { alignSelf: 'center' },
});
