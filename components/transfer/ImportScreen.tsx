import { router } from 'expo-router';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import type { ImportBatch } from '@/lib/core/csv/importBatches';
import { t } from '@/lib/i18n';

import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportQuestionPage } from './ImportQuestionPage';
import { ImportStart } from './ImportStart';
import { useImportFlow } from './useImportFlow';
import { useUndoImport } from './useUndoImport';

function ImportDone({ batch, onUndone }: { batch: ImportBatch; onUndone(): void }) {
  const undoImport = useUndoImport();
  const undoAndRestart = async (): Promise<void> => {
    if (await undoImport(batch)) onUndone();
  };
  const footer = (
    <>
      <AppButton label={t('transfer.done.seeTrack')} onPress={() => router.dismissTo('/track')} />
      <AppButton variant="tonal" label={t('transfer.done.undo')} onPress={undoAndRestart} />
    </>
  );
  return (
    <StackPage title={t('transfer.importTitle')} footer={footer}>
      <Column fill justify="center">
        <EmptyState
          icon="checkmark"
          title={t('transfer.done.title', { count: batch.ids.length })}
          message={t('transfer.done.message')}
        />
      </Column>
    </StackPage>
  );
}

export function ImportScreen() {
  const { step, chooseFile, parseFile, saveMeasurements, restart } = useImportFlow();
  if (step.name === 'start') return <ImportStart onChooseFile={chooseFile} />;
  if (step.name === 'working')
    return <ImportProgress task={step.task} completedFraction={step.completedFraction} />;
  if (step.name === 'done') return <ImportDone batch={step.batch} onUndone={restart} />;

  const { file, answers, result } = step;
  const hasAnswers = Object.keys(answers).length > 0;
  const changeAnswers = hasAnswers ? () => parseFile(file, {}) : undefined;
  switch (result.status) {
    case 'needsInput':
      return (
        <ImportQuestionPage
          fileName={file.name}
          question={result}
          onAnswer={(answer) => parseFile(file, { ...answers, ...answer })}
          onCancel={restart}
        />
      );
    case 'parsed':
      return (
        <ImportPreview
          fileName={file.name}
          parsedImport={result}
          hasSaveFailed={step.hasSaveFailed ?? false}
          onSave={(measurements) => saveMeasurements(step, measurements)}
          onChangeAnswers={changeAnswers}
          onChooseFile={chooseFile}
        />
      );
    case 'rejected':
      return (
        <StackPage
          title={t('transfer.importTitle')}
          subtitle={file.name}
          footer={<AppButton label={t('transfer.chooseAnother')} onPress={chooseFile} />}
        >
          <Notice
            tone="error"
            icon="alert-circle-outline"
            title={t('transfer.rejected.title')}
            message={result.reason}
            action={changeAnswers && { label: t('transfer.changeAnswers'), onPress: changeAnswers }}
          />
        </StackPage>
      );
  }
}
