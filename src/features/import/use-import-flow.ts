import { useEffect, useRef, useState } from 'react';

import type { DateOrder } from '@/domain/formatting/date-order';
import { yieldToEventLoop } from '@/domain/process-in-slices';
import type { PickedDocument } from '@/services/document-picker';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/store-hooks';

import { AmbiguousDatesError, ImportError, type DateExample } from './model/import-errors';
import { completePlan, type ImportPlan } from './model/import-plan';
import { planImport, readDocumentText } from './model/plan-import';

/** A commit is synchronous, so it waits this long for the busy state to be drawn. */
const COMMIT_DELAY_MS = 50;

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; fileName: string; percent: number }
  | { name: 'dateOrder'; document: PickedDocument; example: DateExample }
  | { name: 'preview' | 'saving' | 'done'; fileName: string; plan: ImportPlan }
  | { name: 'refused'; message: string };

export type ImportFlow = {
  step: ImportStep;
  pickDocument: () => Promise<void>;
  readDocument: (document: PickedDocument, dateOrder?: DateOrder) => Promise<void>;
  cancelReading: () => void;
  commitPlan: (unassignedCategoryId: string) => void;
};

export function useImportFlow(): ImportFlow {
  const store = useAppStore();
  const { documentPicker, device, diagnosticLog, haptics } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function showError(error: unknown): void {
    diagnosticLog.recordEvent('Reading an import file failed', error);
    const message =
      error instanceof ImportError
        ? error.message
        : "The file couldn't be opened. Save a copy on this phone and try again.";
    setStep({ name: 'refused', message });
  }

  async function readDocument(document: PickedDocument, dateOrder?: DateOrder): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const fileName = document.name;

    async function reportProgress(completedRatio: number): Promise<void> {
      await yieldToEventLoop();
      if (signal.aborted) throw new Error('Import aborted');
      setStep({ name: 'reading', fileName, percent: Math.round(completedRatio * 100) });
    }

    try {
      await reportProgress(0);
      const text = await readDocumentText(document);
      const stored = await store.loadSnapshot();
      const { generateUuid } = device;
      const plan = await planImport(text, {
        stored,
        nowMs: Date.now(),
        dateOrder,
        generateUuid,
        reportProgress,
      });
      if (!signal.aborted) setStep({ name: 'preview', fileName, plan });
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof AmbiguousDatesError)
        setStep({ name: 'dateOrder', document, example: error.example });
      else showError(error);
    }
  }

  return {
    step,
    readDocument,
    pickDocument: async () => {
      const document = await documentPicker.pickDocument().catch(showError);
      if (document) void readDocument(document);
    },
    cancelReading: () => {
      controllerRef.current?.abort();
      setStep({ name: 'start' });
    },
    commitPlan: (unassignedCategoryId) => {
      if (step.name !== 'preview') return;
      setStep({ ...step, name: 'saving' });
      setTimeout(() => {
        const isSaved = store.importData(completePlan(step.plan, unassignedCategoryId));
        haptics.playFeedback(isSaved ? 'success' : 'error');
        setStep({ ...step, name: isSaved ? 'done' : 'preview' });
      }, COMMIT_DELAY_MS);
    },
  };
}
