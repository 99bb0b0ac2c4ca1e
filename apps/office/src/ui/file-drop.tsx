import { FileSpreadsheetIcon } from 'lucide-react';
import classes from './file-drop.module.css';
import { TwoLines } from './page.tsx';

interface Props {
  label: string;
  note: string;
  accept: string;
  onPick: (file: File) => unknown;
}

/** The browser's own file input, which takes a dropped file too, stretched over a larger target. */
export const FileDrop = ({ label, note, accept, onPick }: Props) => (
  <label className={classes.target}>
    <input
      type="file"
      accept={accept}
      onChange={({ target }) => {
        const file = target.files?.[0];
        if (file) onPick(file);
        // Otherwise picking the same file again, once it is mended, would be no change.
        target.value = '';
      }}
    />
    <FileSpreadsheetIcon size={32} aria-hidden />
    <TwoLines under={note}>
      <b>{label}</b>
    </TwoLines>
  </label>
);
