/** A control that shows `time` and lets the learner change it. Both values are local HH:mm. */
export interface TimePickerProps {
  label: string;
  time: string;
  onChangeTime: (time: string) => void;
}
