/** A modal picker that is open while it is mounted. It shows dates and times in Europe/London. */
export interface DatePickerProps {
  mode: "date" | "datetime";
  title: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
