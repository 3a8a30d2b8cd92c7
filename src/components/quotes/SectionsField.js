// The roof sections of the enclosing form.
import { View } from 'react-native';
import {
  describeSection,
  getSectionName,
  sectionSchema,
} from '../../../domain/quoteRoof';
import { useListEditor } from '../../hooks/useListEditor';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import ItemEditorFrame from './ItemEditorFrame';
import ListError from './ListError';
import SectionEditor from './SectionEditor';

const BLANK_SECTION = sectionSchema.getDefault();

const SectionsField = () => {
  const editor = useListEditor({
    name: 'sections',
    itemSchema: sectionSchema,
    blankItem: BLANK_SECTION,
  });
  return (
    <View>
      {editor.parsedItems.map((section, index) =>
        index === editor.openIndex ? (
          <ItemEditorFrame key={index} editor={editor}>
            <SectionEditor name={`sections[${index}]`} />
          </ItemEditorFrame>
        ) : (
          <ListRow
            key={index}
            icon="home-roof"
            title={getSectionName(section, index)}
            detail={describeSection(section)}
            onPress={() => editor.openItem(index)}
          />
        ),
      )}
      <Button
        label="Add section"
        icon="plus"
        variant="text"
        onPress={editor.addItem}
      />
      <ListError editor={editor} />
    </View>
  );
};

export default SectionsField;
