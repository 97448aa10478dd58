import { anyOf } from '../text';

/** Patterns that must all be somewhere in the message, as whole words, and `without` ones that must not. */
export type Sign = (string | { without: string })[];

export const without = (pattern: string) => ({ without: pattern });

/** Up to `count` words of the same sentence. */
export const gap = (count: number): string => `(?: [^ .]+){0,${count}}? `;

/** Up to `count` words of the same clause. */
export const shortGap = (count: number): string => `(?: \\w+){0,${count}}? `;

export const near = (a: string, b: string, words: number): string =>
  `${a}${gap(words)}${b}|${b}${gap(words)}${a}`;

export const PLACE =
  anyOf(`face cheeks? chin forehead nose jaw jawline temples? eyes? eyelids? lips? mouth ears?
  scalp hairline neck throat chest collarbones? shoulders? back arms? forearms? armpits? elbows? wrists? hands?
  fingers? torso trunk stomach belly tummy legs? thighs? knees? feet body side`);

/** What stands out on the skin, and matters if it spreads. */
export const RASH =
  anyOf(`rash(?:es|y)? redness red reddening hives? welts? w(?:h?ea|he)ls? blotch(?:es|y|iness)?
  splotch(?:es|y)? patch(?:es)?(?!_test) bumps? dots spots?(?!_treat) pimples? breakouts? acne irritation reaction
  itch(?:ing|y|iness)? inflammation flare eczema dermatitis sores? lesions? lumps? marks? streaks? ring burn(?:ing)?
  swelling discolou?ration pink(?:ness)? purple eruption outbreak`);

/** What can bleed, leak or fester. */
export const SORE = anyOf(`${RASH} skin zits? cysts? wounds? cuts? scabs? scratch(?:es)? cracks? moles? graze
  whiteheads? piercing area`);

export const PACK = anyOf('tubes? bottles? pumps? jars? droppers? caps? packaging container');

export const MAKEUP =
  anyOf(`foundation concealer makeup primer lipsticks? liner eyeliner mascara gloss tint blush
  colou?r pigment dye ink label`);

export const PRODUCT =
  anyOf(`${PACK} ${MAKEUP} creams? serums? lotions? gels? oils? balms? moisturi[sz]ers? sunscreens?
  spf sunblock toners? cleansers? masks? products? formulas? textures? essence ointment retinol drops? pea amount`);

export const FLUID = anyOf(`fluid liquid stuff gunk goo goop gunge muck discharge crust(?:s|y|ing|ed)? scabs?
  something substance juice slime`);

export const SWELLING =
  anyOf(`swell(?:s|ed|ing)? swollen ballon\\w* balloon\\w* (?:puff(?:ed|ing|s)?|bl[eo]wn?|blowing)_up puff(?:ed|ing)_out
  (?:twice|double|triple|\\w+_times)_(?:the|their|its)(?:_\\w+)?_size doubled_in_size inflated`);
