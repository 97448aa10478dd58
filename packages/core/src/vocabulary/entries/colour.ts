import type { Group } from '../types';

// prettier-ignore
export const COLOUR_AND_SUN: readonly Group[] = [
  ['colourant', 0.02, 2, `mica = ci 77019; ci 77891; ci 77947; iron oxides = iron oxide = oxydes de fer;
    ci 77491 = iron oxide red = red iron oxide; ci 77492 = iron oxide yellow = yellow iron oxide;
    ci 77499 = iron oxide black = black iron oxide; bismuth oxychloride = ci 77163`],
  ['colourant', 0.00005, 0.05, `yellow 5 = ci 19140 = tartrazine = yellow 5 lake; yellow 6 = ci 15985 = yellow 6 lake;
    yellow 10 = ci 47005; yellow 11 = ci 47000; blue 1 = ci 42090 = blue 1 lake; red 4 = ci 14700; red 6 = ci 15850;
    red 7 lake = red 7; red 17 = ci 26100; red 21 = ci 45380; red 22; red 27 = ci 45410; red 28 = red 28 lake;
    red 30 = ci 73360 = red 30 lake; red 33 = ci 17200 = red 33 lake; red 40 = ci 16035 = red 40 lake; green 3 = ci 42053;
    green 5 = ci 61570; green 6 = ci 61565; orange 4 = ci 15510; violet 2 = ci 60725; ext. violet 2 = ci 60730;
    carmine = ci 75470; ultramarines = ci 77007; manganese violet = ci 77742; chromium oxide greens = ci 77288;
    chromium hydroxide green = ci 77289; ferric ferrocyanide = ci 77510; carbon black = ci 77266 = black 2; caramel;
    annatto = ci 75120; beta-carotene = ci 40800 = ci 75130; chlorophyllin-copper complex = ci 75810; phycocyanin;
    guaiazulene; azulene; sodium guaiazulene sulfonate; melanin; disodium distyrylbiphenyl disulfonate; laccaic acid`],
  ['colourant', 1, 10, `dihydroxyacetone`],
  ['colourant', 0.1, 2, `erythrulose`],

  ['UV filter', 4, 20, `zinc oxide = oxyde de zinc = óxido de zinc = zinkoxid`],
  ['UV filter', 3, 12, `homosalate; octocrylene = octocrilene`],
  ['UV filter', 0.2, 8, `titanium dioxide = dioxyde de titane = dióxido de titanio = titandioxid`],
  ['UV filter', 1, 7, `ethylhexyl methoxycinnamate = octinoxate = octyl methoxycinnamate;
    ethylhexyl salicylate = octisalate = octyl salicylate; benzophenone-3 = oxybenzone;
    isoamyl p-methoxycinnamate = amiloxate; ethylhexyl dimethyl paba = padimate o; menthyl anthranilate = meradimate`],
  ['UV filter', 1, 4.5, `butyl methoxydibenzoylmethane = avobenzone; ethylhexyl triazone = octyl triazone;
    diethylamino hydroxybenzoyl hexyl benzoate; bis-ethylhexyloxyphenol methoxyphenyl triazine = bemotrizinol;
    methylene bis-benzotriazolyl tetramethylbutylphenol = bisoctrizole; phenylbenzimidazole sulfonic acid = ensulizole;
    terephthalylidene dicamphor sulfonic acid = ecamsule; drometrizole trisiloxane; polysilicone-15; peg-25 paba;
    diethylhexyl butamido triazone = iscotrizinol; 4-methylbenzylidene camphor = enzacamene; tris-biphenyl triazine;
    disodium phenyl dibenzimidazole tetrasulfonate = bisdisulizole disodium; phenylene bis-diphenyltriazine;
    methoxypropylamino cyclohexenylidene ethoxyethylcyanoacetate; bis-(diethylaminohydroxybenzoyl benzoyl) piperazine;
    camphor benzalkonium methosulfate; benzylidene camphor sulfonic acid; polyacrylamidomethyl benzylidene camphor;
    benzophenone-8 = dioxybenzone; cinoxate; paba = aminobenzoic acid; tea-salicylate = trolamine salicylate`],
  ['UV filter', 0.02, 0.5, `benzophenone-4 = sulisobenzone; benzophenone-5`],
];
