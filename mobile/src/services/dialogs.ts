interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
