import { MenuSheet } from '../../../components/overlays/MenuSheet';
import type { Content } from '../../../core/replay/model';
import {
  blankTemplate,
  itemsTemplate,
  quoteTemplate,
  tripTemplate,
} from '../../../core/replay/templates';

const TEMPLATES = [
  {
    icon: 'file-outline',
    title: 'Blank',
    detail: 'Any lines that depend on each other',
    template: blankTemplate,
  },
  {
    icon: 'silverware-fork-knife',
    title: 'Split by item',
    detail: 'Who had what, with the tip in proportion',
    template: itemsTemplate,
  },
  {
    icon: 'bag-suitcase-outline',
    title: 'Trip',
    detail: 'Several people paid: who pays whom',
    template: tripTemplate,
  },
  {
    icon: 'file-document-outline',
    title: 'Quote',
    detail: 'Items, a discount and VAT',
    template: quoteTemplate,
  },
] as const;

interface Props {
  onChoose(content: Content): void;
  onClose(): void;
}

export function NewReplayMenu({ onChoose, onClose }: Props) {
  return (
    <MenuSheet
      title="New Replay"
      onClose={onClose}
      items={TEMPLATES.map(({ template, ...item }) => ({
        ...item,
        onPress: () => onChoose(template()),
      }))}
    />
  );
}
