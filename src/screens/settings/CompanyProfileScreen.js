// Edits the company details that customers see, and the company's time zone.
import { companyProfileSchema } from '../../../domain/company';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import LogoCard from '../../components/settings/LogoCard';
import TimeZoneField from '../../components/settings/TimeZoneField';
import { useCompany } from '../../hooks/useAccount';
import { useProfileForm } from '../../hooks/useProfileForm';
import { updateCompanyProfile } from '../../services/companyService';

const CompanyProfileScreen = () => {
  const form = useProfileForm({
    schema: companyProfileSchema,
    profile: useCompany(),
    updateProfile: updateCompanyProfile,
  });
  return (
    <FormScreen title="Company profile" form={form}>
      <LogoCard />
      <Card title="Details">
        <TextField name="name" label="Company name" kind="name" />
        <TextField name="phone" label="Phone" kind="phone" />
        <TextField name="address" label="Address" kind="address" />
        <TextField
          name="licenseNumber"
          label="License number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TimeZoneField />
      </Card>
    </FormScreen>
  );
};

export default CompanyProfileScreen;
