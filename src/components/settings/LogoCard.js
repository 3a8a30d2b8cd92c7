// The company's logo, with buttons to replace or remove it. A change is saved at once.
import { Image, StyleSheet, View } from 'react-native';
import { getLogoPath } from '../../../domain/company';
import { colors, radii, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useOnlineCall } from '../../hooks/useWrites';
import { removeLogo, uploadLogo } from '../../services/companyService';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

const LogoCard = () => {
  const { serverUrl, photoFiles } = useDevice();
  const logoPath = getLogoPath(useCompany());
  const { pickPhotos, discardPhotos } = usePhotoPicker();
  const callOnline = useOnlineCall();

  const [clearLogo, isClearing] = useAction(() => callOnline(removeLogo));
  const [chooseLogo, isUploading] = useAction(async () => {
    const [photo] = await pickPhotos({ source: 'library', limit: 1 });
    if (!photo) {
      return;
    }
    try {
      await callOnline(
        uploadLogo,
        await photoFiles.getUploadPart(photo.fileKey),
      );
    } finally {
      await discardPhotos([photo]);
    }
  });

  return (
    <Card
      title="Logo"
      action={
        logoPath && (
          <Button
            variant="dangerText"
            label="Remove"
            aria-label="Remove logo"
            isBusy={isClearing}
            onPress={clearLogo}
          />
        )
      }
    >
      {logoPath ? (
        <View style={styles.paper}>
          <Image
            alt="Company logo"
            aria-label="Company logo"
            source={{ uri: serverUrl + logoPath }}
            resizeMode="contain"
            style={styles.logo}
          />
        </View>
      ) : (
        <Text variant="secondary">
          It goes on your quotes, invoices, customer pages and e-mail.
        </Text>
      )}
      <Button
        variant="secondary"
        icon="image-outline"
        label={logoPath ? 'Replace logo' : 'Add logo'}
        isBusy={isUploading}
        onPress={chooseLogo}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  paper: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.paper,
  },
  logo: { height: 72 },
});

export default LogoCard;
