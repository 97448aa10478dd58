import { anyOf } from '../text';

export const PLACE =
  anyOf(`face cheeks? chin forehead nose jaw jawline temples? eyes? eyelids? lips? mouth ears?
  scalp hairline neck throat chest collarbones? shoulders? back arms? forearms? armpits? elbows? wrists? hands?
  fingers? torso trunk stomach belly tummy legs? thighs? knees? feet foot ankles? shins? brows? eyebrows? nostrils? body side`);

/** Places beyond the face. */
export const BODY = anyOf(
  'neck chest collarbones? arms? hands? back legs? thighs? shoulders? body torso stomach belly tummy ears?',
);

/** What stands out on the skin, and matters if it spreads. */
export const RASH =
  anyOf(`rash(?:es|y)? redness red reddening hives? welts? w(?:h?ea|he)ls? blotch(?:es|y|iness)?
  splotch(?:es|y)? patch(?:es)?(?!_test) bumps? dots spots?(?!_treat) pimples? breakouts? acne irritation reaction
  itch(?:ing|y|iness)? inflammation flare eczema dermatitis sores? lesions? lumps? marks? streaks? ring burn(?:ing)?
  swelling discolou?ration pink(?:ness)? purple eruption outbreak erythema allergy`);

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
  something substance juice slime glue ooze matter pus`);

export const SWELLING =
  anyOf(`swell(?:s|ed|ing)? swollen o?edema\\w* bulg(?:ing|ed) ballon\\w* balloon\\w* (?:puff(?:ed|ing|s)?|bl[eo]wn?|blowing)_(?:right_|all_)?up puff(?:ed|ing)_out
  (?:twice|double|triple|\\w+_times)_(?:the|their|its)(?:_\\w+)?_size doubled_in_size inflated`);
