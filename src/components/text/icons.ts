import accountRemoveOutline from '@iconify-icons/mdi/account-remove-outline';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import backspaceOutline from '@iconify-icons/mdi/backspace-outline';
import bagSuitcaseOutline from '@iconify-icons/mdi/bag-suitcase-outline';
import calculatorVariant from '@iconify-icons/mdi/calculator-variant';
import calculatorVariantOutline from '@iconify-icons/mdi/calculator-variant-outline';
import check from '@iconify-icons/mdi/check';
import checkBold from '@iconify-icons/mdi/check-bold';
import checkCircle from '@iconify-icons/mdi/check-circle';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import checkboxMultipleBlankCircleOutline from '@iconify-icons/mdi/checkbox-multiple-blank-circle-outline';
import checkboxMultipleMarkedCircle from '@iconify-icons/mdi/checkbox-multiple-marked-circle';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import circleOutline from '@iconify-icons/mdi/circle-outline';
import close from '@iconify-icons/mdi/close';
import cog from '@iconify-icons/mdi/cog';
import cogOutline from '@iconify-icons/mdi/cog-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import contentSaveAlertOutline from '@iconify-icons/mdi/content-save-alert-outline';
import contentSaveOutline from '@iconify-icons/mdi/content-save-outline';
import databaseAlertOutline from '@iconify-icons/mdi/database-alert-outline';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import dialpad from '@iconify-icons/mdi/dialpad';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import equal from '@iconify-icons/mdi/equal';
import fileAlertOutline from '@iconify-icons/mdi/file-alert-outline';
import fileDocumentOutline from '@iconify-icons/mdi/file-document-outline';
import fileOutline from '@iconify-icons/mdi/file-outline';
import formatListNumbered from '@iconify-icons/mdi/format-list-numbered';
import functionSign from '@iconify-icons/mdi/function';
import functionVariant from '@iconify-icons/mdi/function-variant';
import gestureTap from '@iconify-icons/mdi/gesture-tap';
import inboxArrowDown from '@iconify-icons/mdi/inbox-arrow-down';
import informationOutline from '@iconify-icons/mdi/information-outline';
import keyboardOutline from '@iconify-icons/mdi/keyboard-outline';
import linkBoxVariant from '@iconify-icons/mdi/link-box-variant';
import linkBoxVariantOutline from '@iconify-icons/mdi/link-box-variant-outline';
import linkVariant from '@iconify-icons/mdi/link-variant';
import linkVariantOff from '@iconify-icons/mdi/link-variant-off';
import lock from '@iconify-icons/mdi/lock';
import magnify from '@iconify-icons/mdi/magnify';
import minusCircleOutline from '@iconify-icons/mdi/minus-circle-outline';
import noteEditOutline from '@iconify-icons/mdi/note-edit-outline';
import paletteOutline from '@iconify-icons/mdi/palette-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import plus from '@iconify-icons/mdi/plus';
import plusCircleOutline from '@iconify-icons/mdi/plus-circle-outline';
import qrcode from '@iconify-icons/mdi/qrcode';
import receiptText from '@iconify-icons/mdi/receipt-text';
import receiptTextOutline from '@iconify-icons/mdi/receipt-text-outline';
import redo from '@iconify-icons/mdi/redo';
import refresh from '@iconify-icons/mdi/refresh';
import restore from '@iconify-icons/mdi/restore';
import scaleBalance from '@iconify-icons/mdi/scale-balance';
import selectAll from '@iconify-icons/mdi/select-all';
import shareVariantOutline from '@iconify-icons/mdi/share-variant-outline';
import shoppingOutline from '@iconify-icons/mdi/shopping-outline';
import silverwareForkKnife from '@iconify-icons/mdi/silverware-fork-knife';
import starOutline from '@iconify-icons/mdi/star-outline';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import swapHorizontalCircleOutline from '@iconify-icons/mdi/swap-horizontal-circle-outline';
import tableArrowRight from '@iconify-icons/mdi/table-arrow-right';
import tableRowPlusAfter from '@iconify-icons/mdi/table-row-plus-after';
import tableRowPlusBefore from '@iconify-icons/mdi/table-row-plus-before';
import trayArrowDown from '@iconify-icons/mdi/tray-arrow-down';
import trayArrowUp from '@iconify-icons/mdi/tray-arrow-up';
import undo from '@iconify-icons/mdi/undo';
import vibrate from '@iconify-icons/mdi/vibrate';

/** The Material Design icons in use. No other is shipped. */
export const ICONS = {
  'account-remove-outline': accountRemoveOutline,
  'alert-circle-outline': alertCircleOutline,
  'alert-outline': alertOutline,
  'arrow-down': arrowDown,
  'arrow-left': arrowLeft,
  'arrow-up': arrowUp,
  'backspace-outline': backspaceOutline,
  'bag-suitcase-outline': bagSuitcaseOutline,
  'calculator-variant': calculatorVariant,
  'calculator-variant-outline': calculatorVariantOutline,
  check,
  'check-bold': checkBold,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'checkbox-multiple-blank-circle-outline': checkboxMultipleBlankCircleOutline,
  'checkbox-multiple-marked-circle': checkboxMultipleMarkedCircle,
  'chevron-down': chevronDown,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  'chevron-up': chevronUp,
  'circle-outline': circleOutline,
  close,
  cog,
  'cog-outline': cogOutline,
  'content-copy': contentCopy,
  'content-save-alert-outline': contentSaveAlertOutline,
  'content-save-outline': contentSaveOutline,
  'database-alert-outline': databaseAlertOutline,
  'delete-outline': deleteOutline,
  dialpad,
  'dots-horizontal': dotsHorizontal,
  'dots-vertical': dotsVertical,
  equal,
  'file-alert-outline': fileAlertOutline,
  'file-document-outline': fileDocumentOutline,
  'file-outline': fileOutline,
  'format-list-numbered': formatListNumbered,
  function: functionSign,
  'function-variant': functionVariant,
  'gesture-tap': gestureTap,
  'inbox-arrow-down': inboxArrowDown,
  'information-outline': informationOutline,
  'keyboard-outline': keyboardOutline,
  'link-box-variant': linkBoxVariant,
  'link-box-variant-outline': linkBoxVariantOutline,
  'link-variant': linkVariant,
  'link-variant-off': linkVariantOff,
  lock,
  magnify,
  'minus-circle-outline': minusCircleOutline,
  'note-edit-outline': noteEditOutline,
  'palette-outline': paletteOutline,
  'pencil-outline': pencilOutline,
  plus,
  'plus-circle-outline': plusCircleOutline,
  qrcode,
  'receipt-text': receiptText,
  'receipt-text-outline': receiptTextOutline,
  redo,
  refresh,
  restore,
  'scale-balance': scaleBalance,
  'select-all': selectAll,
  'share-variant-outline': shareVariantOutline,
  'shopping-outline': shoppingOutline,
  'silverware-fork-knife': silverwareForkKnife,
  'star-outline': starOutline,
  'swap-horizontal': swapHorizontal,
  'swap-horizontal-circle-outline': swapHorizontalCircleOutline,
  'table-arrow-right': tableArrowRight,
  'table-row-plus-after': tableRowPlusAfter,
  'table-row-plus-before': tableRowPlusBefore,
  'tray-arrow-down': trayArrowDown,
  'tray-arrow-up': trayArrowUp,
  undo,
  vibrate,
};
