import { STRINGS } from '../../constants/strings.js';
import SessionExpiredNotice from '../sync/SessionExpiredNotice.jsx';
import MessagePanel from '../ui/MessagePanel.jsx';
import Notice from '../ui/Notice.jsx';
import SkeletonRows from '../ui/SkeletonRows.jsx';
import RouteResult from './RouteResult.jsx';

export default function SearchResults({ routes, isLoading, hasFailed }) {
  if (isLoading && routes.length === 0) return <SkeletonRows rowCount={2} />;
  return (
    <>
      <SessionExpiredNotice />
      {hasFailed && <Notice isAlert icon="cloud-off" title={STRINGS.search.cachedOnly} />}
      {routes.map((route) => (
        <RouteResult key={route.id} route={route} />
      ))}
      {routes.length === 0 && (
        <MessagePanel
          icon="search-off"
          {...(hasFailed ? STRINGS.search.noCachedMatch : STRINGS.search.noMatch)}
        />
      )}
    </>
  );
}
