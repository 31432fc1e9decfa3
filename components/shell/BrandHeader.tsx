import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';
import { commonStyles } from '@/styles/common';
import { sizes } from '@/styles/layout';

export function BrandHeader() {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.compactRow, { minHeight: sizes.touchTarget }]}>
      <BrandMark size={sizes.mark} color="urgent" />
      <Text variant="cardTitle" color="heading">
        {t('common.appName')}
      </Text>
    </View>
  );
}
