import {addDays} from '../../domain/dates';
import {formatDate} from '../../i18n/format';

const MONTHS_PER_YEAR = 12;

/** Returns the wording of one of `offers`: its card, its button and its terms. */
export function describeOffer(offer, {offers, today, t}) {
  const monthlyPrice = offers.find(other => other.planId === 'monthly')?.price;
  const savingPct = Math.round((1 - offer.price / (monthlyPrice * MONTHS_PER_YEAR)) * 100);
  const values = {
    price: offer.formattedPrice,
    days: offer.trialDays,
    endDate: offer.trialDays && formatDate(addDays(today, offer.trialDays), 'dayMonth'),
    savingPct,
    context: savingPct > 0 ? 'saving' : undefined,
  };
  const getText = key => t(`paywall.${offer.planId}.${key}`, values);
  return {
    value: offer.planId,
    label: getText('label'),
    description: getText('description'),
    price: getText('price'),
    action: getText('action'),
    terms: getText('terms'),
  };
}
