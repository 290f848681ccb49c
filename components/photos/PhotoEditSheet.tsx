import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField, FormInput } from '@/components/forms/controlledFields';
import { EditSheet } from '@/components/forms/EditSheet';
import { createPastDateSchema, createTextSchema } from '@/components/forms/fieldSchemas';
import { FormSheet } from '@/components/ui/FormSheet';
import { MAX_NOTE_LENGTH } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { DeletedPhotoNotice, ShowAllPhotosButton } from './DeletedPhotoNotice';
import { PhotoGate } from './PhotoGate';

/** Route parameter: `id` is the photo. The form is above the gate, so a lock keeps its input. */
export function PhotoEditSheet() {
  const params = useLocalSearchParams<{ id?: string }>();
  const store = useRecordStore();
  const today = useToday();
  const photo = useRecords('photos').find(({ id }) => id === params.id);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        date: createPastDateSchema(today, photo?.date),
        note: createTextSchema(MAX_NOTE_LENGTH).transform((note) => note || null),
      }),
    ),
    defaultValues: { date: photo?.date ?? today, note: photo?.note ?? '' },
  });
  const title = t('photos.edit.title');
  return (
    <PhotoGate isSheet>
      {photo ? (
        <EditSheet
          title={title}
          form={form}
          onSave={(values) => store.patchRecord('photos', photo.id, values)}
        >
          <FormDateField name="date" />
          <FormInput
            name="note"
            label={t('photos.edit.note')}
            placeholder={t('photos.edit.notePlaceholder')}
            multiline
          />
        </EditSheet>
      ) : (
        <FormSheet title={title} footer={<ShowAllPhotosButton />}>
          <DeletedPhotoNotice />
        </FormSheet>
      )}
    </PhotoGate>
  );
}
