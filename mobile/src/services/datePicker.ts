/** A modal picker that is open while it is mounted. It shows dates and times in Europe/London. */
export interface DatePickerProps {
  mode: "date" | "datetime";
  title: string;
  value: Date;
  /** Android applies `minimumDate` and `maximumDate` to the date only, not to the time. */
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
