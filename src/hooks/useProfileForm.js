// A form over a user's or a company's profile. It saves only the changed fields, then goes back.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatPhone } from '../../domain/phones';
import { pickChangedFields } from '../../domain/validation';
import { showToast } from '../services/feedback';
import { useForm } from './useForm';
import { useOnlineCall } from './useWrites';

export const useProfileForm = ({ schema, profile, updateProfile }) => {
  const navigation = useNavigation();
  const callOnline = useOnlineCall();
  const [initialProfile] = useState(profile);
  const { phone } = initialProfile;
  return useForm({
    schema,
    initialValues: {
      ...initialProfile,
      phone: phone ? formatPhone(phone) : '',
    },
    onSubmit: async fields => {
      await callOnline(
        updateProfile,
        pickChangedFields(initialProfile, fields),
      );
      showToast('Profile saved');
      navigation.goBack();
    },
  });
};
