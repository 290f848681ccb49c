import { useState } from 'react';

import { checkFileInfo } from '@/lib/core/csv/fileChecks';
import { createImportDrafts, type ImportBatch } from '@/lib/core/csv/importBatches';
import {
  createRejection,
  type ImportedMeasurement,
  type ImportResult,
} from '@/lib/core/csv/importResult';
import { type ImportAnswers, parseMeasurementCsvInSteps } from '@/lib/core/csv/parseMeasurements';
import { useServices } from '@/lib/core/services/context';
import type { PickedFile } from '@/lib/core/services/documents';
import { useToday } from '@/lib/core/services/today';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

type SourceFile = { name: string; text: string };

type ReviewStep = {
  name: 'review';
  file: SourceFile;
  answers: ImportAnswers;
  result: ImportResult;
  hasSaveFailed?: boolean;
};

type ImportStep =
  | { name: 'start' }
  | ReviewStep
  | { name: 'working'; task: 'reading' | 'saving'; completedFraction: number }
  | { name: 'done'; batch: ImportBatch };

/** Lets the progress view appear before a long synchronous task starts. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function useImportFlow() {
  const { documents, crashReporter, clock, haptics } = useServices();
  const store = useRecordStore();
  const today = useToday();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  const showRejection = (name: string, result: ImportResult) =>
    setStep({ name: 'review', file: { name, text: '' }, answers: {}, result });

  const showProgress = (task: 'reading' | 'saving', completedFraction: number) =>
    setStep({ name: 'working', task, completedFraction });

  const parseFile = async (file: SourceFile, answers: ImportAnswers): Promise<void> => {
    const parser = parseMeasurementCsvInSteps(file.text, { ...answers, today });
    let progress: IteratorResult<number, ImportResult> = { value: 0 };
    while (!progress.done) {
      showProgress('reading', progress.value);
      await waitForRender();
      progress = parser.next();
    }
    setStep({ name: 'review', file, answers, result: progress.value });
  };

  const readFile = async ({ name, byteCount, readText }: PickedFile): Promise<void> => {
    const rejection = checkFileInfo(name, byteCount);
    if (rejection) return showRejection(name, rejection);
    showProgress('reading', 0);
    await parseFile({ name, text: await readText() }, {});
  };

  const chooseFile = async (): Promise<void> => {
    try {
      await documents.pickFile(readFile);
    } catch (error) {
      crashReporter.reportError('documents.pick', error);
      showRejection('', createRejection(t('transfer.rejected.unreadable')));
    }
  };

  const saveMeasurements = async (review: ReviewStep, measurements: ImportedMeasurement[]) => {
    showProgress('saving', 0);
    await waitForRender();
    const importedAt = clock.now();
    const drafts = createImportDrafts(measurements, importedAt);
    try {
      await store.saveRecords('measurements', drafts, (fraction) =>
        showProgress('saving', fraction),
      );
      haptics.playSuccess();
      setStep({ name: 'done', batch: { importedAt, ids: drafts.map(({ id }) => id) } });
    } catch (error) {
      crashReporter.reportError('storage.write', error);
      setStep({ ...review, hasSaveFailed: true });
    }
  };

  const restart = () => setStep({ name: 'start' });
  return { step, chooseFile, parseFile, saveMeasurements, restart };
}
