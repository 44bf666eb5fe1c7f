import FallbackPage from '../components/shell/FallbackPage.jsx';
import { STRINGS } from '../constants/strings.js';

export default function NotFoundRoute() {
  return <FallbackPage title={STRINGS.failure.notFound} detail={STRINGS.failure.notFoundHint} />;
}
