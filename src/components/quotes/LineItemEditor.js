// The fields of the line item at path `name` in the enclosing form.
import { useField } from 'formik';
import { View } from 'react-native';
import Columns from '../common/Columns';
import SwitchRow from '../common/SwitchRow';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import SavedItemSuggestions from './SavedItemSuggestions';

// An error on blur would move the suggestions while one of them is being pressed.
const BLANK_DESCRIPTION_PROPS = { autoFocus: true, onBlur: undefined };

const removeSign = text => text.replace(/^-/, '');

const LineItemEditor = ({
  name,
  allowsCredits = false,
  allowsOptional = true,
  suggestsSavedItems = true,
}) => {
  const [{ value: item }, , { setValue: setItem }] = useField(name);
  const setUnitPrice = unitPrice => setItem({ ...item, unitPrice });
  // The iOS decimal keypad has no minus key, so a switch holds the sign.
  const isCredit = allowsCredits && item.unitPrice.startsWith('-');

  return (
    <>
      <TextField
        name={`${name}.description`}
        label="Description"
        {...(item.description === '' && BLANK_DESCRIPTION_PROPS)}
      />
      {suggestsSavedItems && item.unitPrice === '' && (
        <SavedItemSuggestions
          query={item.description}
          onPick={savedItem =>
            setItem({
              ...savedItem,
              optional: allowsOptional && savedItem.optional,
            })
          }
        />
      )}
      <Columns gap="sm">
        <TextField name={`${name}.qty`} label="Quantity" kind="decimal" />
        <TextField
          name={`${name}.unit`}
          label="Unit"
          placeholder="ft, sheet"
          autoCapitalize="none"
        />
        <TextField
          name={`${name}.unitPrice`}
          label="Unit price"
          kind="money"
          {...(isCredit && {
            prefix: '−$',
            value: removeSign(item.unitPrice),
            onChangeText: text => setUnitPrice(`-${removeSign(text)}`),
          })}
        />
      </Columns>
      <View>
        {allowsCredits && (
          <SwitchRow
            label="Credit"
            detail="Takes money off the contract"
            value={isCredit}
            onChange={isOn =>
              setUnitPrice(`${isOn ? '-' : ''}${removeSign(item.unitPrice)}`)
            }
          />
        )}
        {allowsOptional && (
          <SwitchField
            name={`${name}.optional`}
            label="Optional"
            detail="The customer can add it"
          />
        )}
        <SwitchField name={`${name}.taxed`} label="Taxed" />
      </View>
    </>
  );
};

export default LineItemEditor;
