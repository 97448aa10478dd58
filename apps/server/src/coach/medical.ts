import { anyOf, whole } from '@skingrade/core';

// Patterns over core's plain text.

/** Conditions that only a clinician can name. "Acne" is apart, since people use it for any spot. */
export const CONDITION =
  anyOf(`rosacea eczema\\w* \\w*dermatitis psoria\\w+ melasma chloasma vitiligo folliculitis
  keratos[ie]s(?:_pilaris)? melanomas? carcinomas? (?:skin_)?cancer\\w* tumou?rs? lupus impetigo cellulitis shingles
  herpes cold_sores? ringworm tinea scabies urticaria angioedema hidradenitis seborrh\\w+ seb_derm malassezia
  (?:fungal|cystic|hormonal|nodular)_acne acne_vulgaris pcos warts? keloids? ichthyosis alopecia staph mrsa demodex
  lichen_\\w+ molluscum pityriasis candid(?:a|iasis) (?:fungal|bacterial|yeast|viral|skin)_infections?`);

export const PRESCRIPTION_ONLY =
  anyOf(`(?:iso)?tretinoin tret retin_a (?:ro)?accutane tazarotene tazorac trifarotene
  aklief altreno arazlo renova hydroquinone tri_?luma spironolactone spiro \\w+cycline doxy \\w+mycin metronidazole
  metrogel ivermectin soolantra dapsone aczone clascoterone winlevi finacea skinoren epiduo duac antibiotics?
  (?:cortico)?steroids? (?:hydro)?cortisone predniso\\w+ \\w+methasone clobetasol mometasone triamcinolone tacrolimus
  protopic pimecrolimus elidel \\w+conazole \\w+ciclovir acyclovir methotrexate dupixent dupilumab fluorouracil
  efudi?e?x dermovate betnovate eumovate elocon fucidin fusidic mupirocin bactroban amoxicillin \\w*cillin c?ephalexin trimethoprim
  bactrim tetralysal oracea dianette yaz yasmin finasteride metformin brimonidine mirvaso rhofade twyneo onexton
  ziana treclin absorica claravis valtrex opzelura eucrisa`);

/** Adapalene needs a prescription in most countries, so its strength is never given either. */
export const MEDICINE = `(?:${PRESCRIPTION_ONLY}|adapalene|differin)`;

export const IS_MEDICINE = whole(MEDICINE);
export const NAMES_CONDITION = whole(CONDITION);
