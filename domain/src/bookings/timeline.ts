import type { Booking } from './contract';
import { DELIVERY_LEGS, type DeliveryLeg } from './delivery';
import { ORDER_STAGES, type BookingStage } from './stages';

interface Step {
  state: 'complete' | 'current' | 'upcoming' | 'cancelled';
  /** Undefined for a step that was skipped or is not reached. */
  at: string | undefined;
}

type Progress = Pick<Booking, 'stage' | 'stageHistory'>;

export function buildTimeline(
  booking: Progress,
  areDocumentsApproved: boolean,
): (Step & { stage: BookingStage })[] {
  const findTime = (stage: BookingStage) =>
    booking.stageHistory.find((entry) => entry.stage === stage)?.at;

  if (booking.stage === 'CANCELLED') {
    return [
      ...ORDER_STAGES.filter(findTime).map((stage) => ({
        stage,
        state: 'complete' as const,
        at: findTime(stage),
      })),
      { stage: 'CANCELLED', state: 'cancelled', at: findTime('CANCELLED') },
    ];
  }

  const currentIndex = ORDER_STAGES.indexOf(booking.stage);
  return ORDER_STAGES.map((stage, index) => {
    const at = findTime(stage);
    const isComplete =
      index < currentIndex ||
      booking.stage === 'DELIVERED' ||
      (stage === 'DOCUMENTS' && areDocumentsApproved);
    if (isComplete) return { stage, state: 'complete', at };
    return { stage, state: index === currentIndex ? 'current' : 'upcoming', at };
  });
}

/** The leg that a stage implies, for orders whose updates lag behind it. */
const LEGS_BY_STAGE: Partial<Record<BookingStage, DeliveryLeg>> = {
  READY: 'DEALER',
  DELIVERED: 'CUSTOMER',
};

export function buildDeliveryTimeline(
  booking: Pick<Booking, 'stage' | 'deliveryLegs' | 'deliveryUpdates'>,
): (Step & { leg: DeliveryLeg })[] {
  const findLegIndex = (leg: DeliveryLeg | undefined) => (leg ? DELIVERY_LEGS.indexOf(leg) : -1);
  const currentIndex = Math.max(
    findLegIndex(booking.deliveryUpdates[0]?.leg),
    findLegIndex(LEGS_BY_STAGE[booking.stage]),
  );

  return DELIVERY_LEGS.map((leg, index) => {
    if (index > currentIndex) return { leg, state: 'upcoming', at: undefined };
    const at = booking.deliveryLegs.find((entry) => entry.leg === leg)?.at;
    if (index < currentIndex || booking.stage === 'DELIVERED')
      return { leg, state: 'complete', at };
    return { leg, state: booking.stage === 'CANCELLED' ? 'cancelled' : 'current', at };
  });
}
