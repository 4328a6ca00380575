export interface Handover {
  id: string;
  senderId: string;
  recipientId: string;
  /** Null if the group itself is offered. */
  itemId: string | null;
}

/** Every open hand-over between the user and one other member, in one direction. */
export interface HandoverOffer {
  memberId: string;
  handoverIds: string[];
  itemIds: string[];
  includesGroup: boolean;
}

export function listHandoverOffers(
  handovers: Handover[],
  userId: string,
  direction: 'sent' | 'received',
): HandoverOffer[] {
  const offersByMember = new Map<string, HandoverOffer>();
  for (const { id, senderId, recipientId, itemId } of handovers) {
    const [ownId, memberId] = direction === 'sent' ? [senderId, recipientId] : [recipientId, senderId];
    if (ownId !== userId) continue;
    const offer = offersByMember.get(memberId) ?? { memberId, handoverIds: [], itemIds: [], includesGroup: false };
    offersByMember.set(memberId, offer);
    offer.handoverIds.push(id);
    if (itemId === null) offer.includesGroup = true;
    else offer.itemIds.push(itemId);
  }
  return [...offersByMember.values()];
}
