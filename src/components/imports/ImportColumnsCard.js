// Each column of the file beside the field that it fills, which the user can correct.
import { IMPORT_FIELD_LABELS } from '../../../domain/imports';
import { toOptions } from '../../utils/toOptions';
import Card from '../common/Card';
import Select from '../forms/Select';

const FIELD_OPTIONS = toOptions(IMPORT_FIELD_LABELS);

const ImportColumnsCard = ({ draft: { columns, mapping }, onChange }) => {
  const fields = mapping ?? columns.map(column => column.field);
  const changeField = (columnIndex, chosenField) =>
    onChange(
      fields.map((field, index) =>
        index === columnIndex ? chosenField : field,
      ),
    );
  return (
    <Card title="Columns">
      {columns.map(({ header, sample }, index) =>
        sample ? (
          <Select
            key={index}
            label={header}
            hint={`Example: ${sample}`}
            value={fields[index]}
            options={FIELD_OPTIONS}
            onChange={chosenField => changeField(index, chosenField)}
          />
        ) : null,
      )}
    </Card>
  );
};

export default ImportColumnsCard;
