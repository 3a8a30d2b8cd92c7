// One import: its review while it is a draft, and its progress and result after.
import ImportResult from '../../components/imports/ImportResult';
import ImportReview from '../../components/imports/ImportReview';
import RecordLoader from '../../components/layout/RecordLoader';

const ImportDetailScreen = ({ route }) => (
  <RecordLoader
    collectionName="imports"
    id={route.params.importId}
    title="Import"
  >
    {contactImport =>
      contactImport.status === 'draft' ? (
        <ImportReview savedDraft={contactImport} />
      ) : (
        <ImportResult contactImport={contactImport} />
      )
    }
  </RecordLoader>
);

export default ImportDetailScreen;
