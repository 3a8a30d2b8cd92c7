// The `startTime` and `endTime` fields of the enclosing form. Moving the start keeps the duration.
import { useFormikContext } from 'formik';
import {
  addMinutesToTime,
  countMinutesBetween,
} from '../../../domain/scheduleTimes';
import Columns from '../common/Columns';
import Text from '../common/Text';
import DateTimeField from '../forms/DateTimeField';

const TimeRangeFields = () => {
  const { values, errors, setValues } = useFormikContext();
  const { startTime, endTime } = values;

  const moveStart = newStartTime =>
    setValues({
      ...values,
      startTime: newStartTime,
      endTime:
        newStartTime && startTime && endTime
          ? addMinutesToTime(
              newStartTime,
              countMinutesBetween(startTime, endTime),
            )
          : endTime,
    });

  return (
    <>
      <Columns>
        <DateTimeField
          name="startTime"
          label="Start"
          mode="time"
          onChange={moveStart}
        />
        <DateTimeField
          name="endTime"
          label="End"
          mode="time"
          error={errors.endTime}
        />
      </Columns>
      {!errors.endTime && endTime < startTime && (
        <Text variant="label" color="warning">
          Ends the next day.
        </Text>
      )}
    </>
  );
};

export default TimeRangeFields;
