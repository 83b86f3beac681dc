import type { ReactNode } from 'react';

import { DateOrderStep } from './steps/date-order-step';
import { PreviewStep } from './steps/preview-step';
import { DoneStep, ReadingStep, RefusedStep } from './steps/status-steps';
import { StartStep } from './steps/start-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactNode {
  const { step, pickDocument, readDocument, cancelReading, commitPlan } = useImportFlow();

  switch (step.name) {
    case 'start':
      return <StartStep onPick={pickDocument} />;
    case 'reading':
      return (
        <ReadingStep fileName={step.fileName} percent={step.percent} onCancel={cancelReading} />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          example={step.example}
          onChoose={(dateOrder) => void readDocument(step.document, dateOrder)}
        />
      );
    case 'preview':
    case 'saving':
      return (
        <PreviewStep
          fileName={step.fileName}
          plan={step.plan}
          isSaving={step.name === 'saving'}
          onConfirm={commitPlan}
        />
      );
    case 'done':
      return <DoneStep plan={step.plan} />;
    case 'refused':
      return <RefusedStep message={step.message} onPick={pickDocument} />;
  }
}
