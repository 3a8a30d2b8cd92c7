// Every customer by name, with search.
import { useCallback, useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import CustomerCard from '../../components/customers/CustomerCard';
import SearchInput from '../../components/forms/SearchInput';
import StackScreen from '../../components/layout/StackScreen';
import { useCustomerList } from '../../hooks/useCustomerList';

const CustomersScreen = ({ navigation }) => {
  const [q, setQuery] = useState('');
  const list = useCustomerList(q);
  const openCustomer = useCallback(
    customer =>
      navigation.navigate('CustomerDetail', { customerId: customer.id }),
    [navigation],
  );
  const addCustomer = () => navigation.navigate('CustomerForm');

  const emptyState = q ? (
    <EmptyState
      icon="magnify"
      title="No customers match"
      message="Try another name, phone or address."
      actionLabel="Show everyone"
      onAction={() => setQuery('')}
    />
  ) : (
    <EmptyState
      icon="home-account"
      title="No customers yet"
      message="A lead becomes a customer when you convert it or win the job."
      actionLabel="Add customer"
      onAction={addCustomer}
    />
  );

  return (
    <StackScreen
      title="Customers"
      actions={
        <IconButton icon="plus" label="New customer" onPress={addCustomer} />
      }
      isScrollable={false}
    >
      <ListToolbar
        search={
          <SearchInput
            label="Search customers"
            placeholder="Name, phone or address"
            value={q}
            onChangeText={setQuery}
          />
        }
      />
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={customer => (
          <CustomerCard customer={customer} onOpen={openCustomer} />
        )}
      />
    </StackScreen>
  );
};

export default CustomersScreen;
