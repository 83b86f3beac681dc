export type ConfirmationRequest = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
};

export type Dialogs = {
  /** Asks before a destructive action. Resolves to false on cancel or dismissal. */
  confirmAction: (request: ConfirmationRequest) => Promise<boolean>;
};
