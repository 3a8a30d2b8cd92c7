// A card that edits a list of line items in the enclosing form. `editorProps` are LineItemEditor's.
import { View } from 'react-native';
import {
  creditableLineItemSchema,
  lineItemSchema,
} from '../../../domain/quoteLineItems';
import { useFirstRows } from '../../hooks/useFirstRows';
import { useListEditor } from '../../hooks/useListEditor';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import ItemEditorFrame from './ItemEditorFrame';
import LineItemEditor from './LineItemEditor';
import LineItemRow from './LineItemRow';
import ListError from './ListError';

const BLANK_ITEM = {
  ...lineItemSchema.getDefault(),
  description: '',
  qty: '1',
  unitPrice: '',
};
// Past this many rows the title's button has usually scrolled out of view.
const LONG_LIST_ITEM_COUNT = 4;

const LineItemsField = ({
  name = 'lineItems',
  title = 'Line items',
  emptyMessage = 'Decking, vents, permits and anything else.',
  ...editorProps
}) => {
  const editor = useListEditor({
    name,
    blankItem: BLANK_ITEM,
    itemSchema: editorProps.allowsCredits
      ? creditableLineItemSchema
      : lineItemSchema,
  });
  const items = useFirstRows(editor.parsedItems, LONG_LIST_ITEM_COUNT);

  const renderItem = (item, index) =>
    index === editor.openIndex ? (
      <ItemEditorFrame key={index} editor={editor}>
        <LineItemEditor name={`${name}[${index}]`} {...editorProps} />
      </ItemEditorFrame>
    ) : (
      <LineItemRow
        key={index}
        item={item}
        index={index}
        onOpen={editor.openItem}
      />
    );
  const renderAddButton = label => (
    <Button label={label} icon="plus" variant="text" onPress={editor.addItem} />
  );

  return (
    <Card title={title} action={renderAddButton('Add item')}>
      {editor.parsedItems.length === 0 ? (
        <Text variant="secondary">{emptyMessage}</Text>
      ) : (
        <View>{items.map(renderItem)}</View>
      )}
      {editor.parsedItems.length > LONG_LIST_ITEM_COUNT &&
        renderAddButton('Add another item')}
      <ListError editor={editor} />
    </Card>
  );
};

export default LineItemsField;
