import { STRINGS } from '../../constants/strings.js';
import FallbackPage from '../shell/FallbackPage.jsx';

export default function MissingServicePage() {
  return <FallbackPage title={STRINGS.service.missing} detail={STRINGS.service.missingHint} />;
}
