// Higher-order components that load a screen's record and pass it on as a prop.
import RecordLoader from '../layout/RecordLoader';

const createRecordWrapper =
  ({ collectionName, propName, getId }) =>
  (Screen, loadingTitle) => {
    const ScreenWithRecord = screenProps => (
      <RecordLoader
        collectionName={collectionName}
        id={getId(screenProps)}
        title={loadingTitle}
      >
        {record => <Screen {...screenProps} {...{ [propName]: record }} />}
      </RecordLoader>
    );
    return ScreenWithRecord;
  };

export const withJob = createRecordWrapper({
  collectionName: 'jobs',
  propName: 'job',
  getId: ({ route, changeOrder }) => changeOrder?.jobId ?? route.params.jobId,
});

export const withJobCosts = createRecordWrapper({
  collectionName: 'jobCosts',
  propName: 'jobCosts',
  getId: ({ route }) => route.params.jobId,
});

export const withClaim = createRecordWrapper({
  collectionName: 'insuranceClaims',
  propName: 'claim',
  getId: ({ route }) => route.params.leadId,
});

const withChangeOrderRecord = createRecordWrapper({
  collectionName: 'changeOrders',
  propName: 'changeOrder',
  getId: ({ route }) => route.params.changeOrderId,
});

/** Passes both `changeOrder` and its `job`. */
export const withChangeOrder = (Screen, loadingTitle) =>
  withChangeOrderRecord(withJob(Screen, loadingTitle), loadingTitle);
