// Each column of the file beside the field that it fills, which the user can correct.
import { IMPORT_FIELD_LABELS } from '../../../domain/imports';
import { toOptions } from '../../utils/toOptions';
import Card from '../common/Card';
import Select from '../forms/Select';

const FIELD_OPTIONS = toOptions(IMPORT_FIELD_LABELS);

const ImportColumnsCard = ({ columns, disabled, onChange }) => {
  const changeField = (columnIndex, field) =>
    onChange(
      columns.map((column, index) =>
        index === columnIndex ? field : column.field,
      ),
    );
  return (
    <Card title="Columns">
      {columns.map(({ header, field, sample }, index) =>
        sample ? (
          <Select
            key={index}
            label={header}
            hint={`Example: ${sample}`}
            value={field}
            options={FIELD_OPTIONS}
            disabled={disabled}
            onChange={chosenField => changeField(index, chosenField)}
          />
        ) : null,
      )}
    </Card>
  );
};

export default ImportColumnsCard;
