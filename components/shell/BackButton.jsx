import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import IconButton from '../ui/IconButton.jsx';

function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace(PATHS.today);
}

export default function BackButton() {
  return <IconButton icon="arrow-back" label={STRINGS.common.back} onPress={navigateBack} />;
}
