import {useCallback, useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {useIsModalOpen} from '../../components/ModalStack';
import {selectHighestUnannouncedBadge} from '../../core/history/historySelectors';
import type {UnannouncedBadge} from '../../core/history/historySelectors';
import {acknowledgeBadges} from '../../core/rings/historyThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {BadgeBanner} from './BadgeBanner';

const ANNOUNCEMENT_DURATION_MS = 5000;

/** Announces the highest new badge once the user can see it: in the foreground, with no modal open. */
export function BadgeAnnouncementContainer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const badge = useAppSelector(selectHighestUnannouncedBadge, shallowEqual);
  const isInForeground = useIsInForeground();
  const isModalOpen = useIsModalOpen();
  // Hides the banner even if storing the acknowledgement fails.
  const [dismissedBadge, setDismissedBadge] = useState<UnannouncedBadge>();
  const visibleBadge =
    isInForeground && !isModalOpen && badge !== dismissedBadge
      ? badge
      : undefined;

  const dismissBadge = useCallback(
    (announcedBadge: UnannouncedBadge) => {
      setDismissedBadge(announcedBadge);
      dispatch(acknowledgeBadges(announcedBadge.ringId));
    },
    [dispatch],
  );

  useEffect(() => {
    if (visibleBadge === undefined) {
      return;
    }
    const timer = setTimeout(
      () => dismissBadge(visibleBadge),
      ANNOUNCEMENT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [visibleBadge, dismissBadge]);

  if (visibleBadge === undefined) {
    return null;
  }
  return (
    <BadgeBanner
      key={visibleBadge.ringId}
      ringName={visibleBadge.ringName}
      milestone={visibleBadge.milestone}
      onDismiss={() => dismissBadge(visibleBadge)}
    />
  );
}
