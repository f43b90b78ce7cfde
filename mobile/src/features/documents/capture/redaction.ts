import { MAX_BOX_COUNT, type Box } from '@vos/domain/documents/box';

/** The boxes that the server fills with black. */
export interface Redaction {
  boxes: Box[];
  selectedIndex: number;
}

export interface RedactionProps {
  redaction: Redaction;
  onChange: (redaction: Redaction) => void;
}

export const NO_REDACTION: Redaction = { boxes: [], selectedIndex: -1 };

/** Where an Aadhaar card that fills the photo usually has them. The customer adjusts from there. */
export const SUGGESTED_BOXES = {
  digits: { left: 260, top: 730, right: 580, bottom: 870 },
  qrCode: { left: 680, top: 300, right: 980, bottom: 780 },
} satisfies Record<string, Box>;

export function canAddBox({ boxes }: Redaction): boolean {
  return boxes.length < MAX_BOX_COUNT;
}

export function addBox(redaction: Redaction, box: Box): Redaction {
  if (!canAddBox(redaction)) return redaction;
  return { boxes: [...redaction.boxes, box], selectedIndex: redaction.boxes.length };
}

export function replaceBox({ boxes }: Redaction, selectedIndex: number, box: Box): Redaction {
  return {
    boxes: boxes.map((other, index) => (index === selectedIndex ? box : other)),
    selectedIndex,
  };
}

export function removeSelectedBox({ boxes, selectedIndex }: Redaction): Redaction {
  const remaining = boxes.filter((_, index) => index !== selectedIndex);
  return { boxes: remaining, selectedIndex: remaining.length - 1 };
}
