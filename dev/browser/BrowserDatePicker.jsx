import { formatLocalDate, parseLocalDate } from "../../src/domain/dates";

const INPUT_STYLE = { padding: 12, borderRadius: 12, borderStyle: "solid", font: "16px system-ui" };

export default function BrowserDatePicker({ date, accentColor, onPick }) {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      autoFocus
      defaultValue={formatLocalDate(date)}
      onChange={({ target }) => target.value && onPick(parseLocalDate(target.value))}
      style={{ ...INPUT_STYLE, borderColor: accentColor }}
    />
  );
}
