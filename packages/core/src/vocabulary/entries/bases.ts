import type { Group } from '../types';

// prettier-ignore
export const BASES: readonly Group[] = [
  ['water', 45, 90, `water = aqua = eau = agua = acqua = wasser = woda = vatten = purified water
    = deionized water = deionised water = distilled water = demineralized water = aqua purificata = eau purifiée
    = agua purificada = purified water usp = declustered water = eau de-structuree`],
  ['water', 0.1, 60, `sea water = maris aqua = aqua maris = eau de mer; spring water; mineral water;
    thermal water = thermal spring water = eau thermale = avene thermal spring water = avene aqua;
    onsen-sui = hot spring water; glacier water; carbonated water; collagen water; peat water;
    royal jelly water`],
  ['plant water', 0.1, 40, `aloe barbadensis leaf juice = aloe vera = aloe vera juice = aloe vera gel = aloe vera leaf juice;
    aloe barbadensis leaf water; hamamelis virginiana water = witch hazel = witch hazel water;
    rosa damascena flower water = rose water; camellia sinensis leaf water; centella asiatica leaf water;
    cocos nucifera water = coconut water; oryza sativa bran water = rice water; betula platyphylla japonica juice`],

  ['humectant', 2, 10, `glycerin = glycerine = glycerol = glicerina = vegetable glycerin = glyzerin
    = concentrated glycerin`],
  ['humectant', 1.5, 8, `butylene glycol = 1,3-butylene glycol = 1,3-butanediol = butilenglicol = bg; dipropylene glycol = dpg;
    methylpropanediol`],
  ['humectant', 1, 8, `propanediol = 1,3-propanediol; propylene glycol = propilenglicol = 1,2-propanediol`],
  ['humectant', 0.8, 4, `pentylene glycol = 1,2-pentanediol; glycereth-26; 2,3-butanediol; isopentyldiol;
    methyl gluceth-20; methyl gluceth-10; peg-8 = peg-400; peg/ppg-17/6 copolymer; peg/ppg-14/7 dimethyl ether;
    peg/ppg-17/4 dimethyl ether; peg/ppg/polybutylene glycol-8/5/3 glycerin; bis-peg-18 methyl ether dimethyl silane`],
  ['humectant', 1, 2.5, `1,2-hexanediol = 2-hexanediol`],
  ['humectant', 0.5, 3, `diglycerin; polyglycerin-3; polyglycerin-6; polyglycerin-10; hydroxyethyl urea; peg-6; peg-32;
    peg-75; peg-12; peg-20; peg-4; polyethylene glycol; glycereth-7; glycereth-18; glycereth-20; ppg-24-glycereth-24;
    glycereth-25 pca isostearate; glycereth-7 triacetate; glycereth-7 trimethyl ether; ppg-10 methyl glucose ether;
    ppg-20 methyl glucose ether; hydroxypropyl tetrahydropyrantriol; hydroxyethylpiperazine ethane sulfonic acid`],
  ['humectant', 0.3, 2.5, `betaine; sorbitol; erythritol; trehalose`],
  ['humectant', 0.1, 1.5, `xylitol; sodium pca; sodium lactate; sucrose = sugar; saccharide isomerate;
    xylitylglucoside; glycosyl trehalose; maltitol; isomalt; honey = mel = miel; potassium lactate; ammonium lactate;
    acetamide mea; lactamide mea; sorbitol solution; invert sugar`],
  ['humectant', 0.01, 0.5, `anhydroxylitol; glucose = dextrose; fructose; maltose; lactose = lactose monohydrate; mannitol;
    inositol; raffinose; glyceryl glucoside; hydrogenated starch hydrolysate; maltooligosyl glucoside; inulin; lactitol;
    fructooligosaccharides; alpha-glucan oligosaccharide; saccharide hydrolysate; polydextrose; fructan; levan; pca;
    potassium pca; hexanediol; 1,2,6-hexanetriol; ethyl hexanediol; benzyl glycol; glycol; triethylene glycol;
    tripropylene glycol; hexylene glycol; glyceryl polymethacrylate; glyceryl polyacrylate; betaine hcl`],
  ['humectant', 0.001, 0.1, `beta-glucan = yeast beta-glucan = oat beta glucan; biosaccharide gum-1; biosaccharide gum-2;
    biosaccharide gum-4; sodium carboxymethyl beta-glucan; polyglutamic acid;
    magnesium carboxymethyl beta-glucan; sodium polyglutamate; natto gum; polyquaternium-51; glycogen; mannose; ribose;
    rhamnose; xylose; galactose; fucose; sodium polyaspartate; glycosaminoglycans; hydrolyzed glycosaminoglycans;
    sodium chondroitin sulfate; alcaligenes polysaccharides; glucuronic acid; polyglucuronic acid; pantolactone;
    calcium pca; magnesium pca; manganese pca; copper pca; methylglucoside phosphate; alpha-glucan; hydroxyectoin`],
  ['humectant', 0.00001, 0.01, `hydroxypropyltrimonium hyaluronate; dimethylsilanol hyaluronate;
    sodium hyaluronate dimethylsilanol; sodium retinoyl hyaluronate; ascorbyl propyl hyaluronate;
    ascorbylpropyl hydrolyzed hyaluronate; sodium stearoyl hyaluronate; sodium oleoyl hyaluronate`],

  ['solvent', 1.5, 15, `alcohol denat. = denatured alcohol = sd alcohol 40-b = sd alcohol 40
    = sd alcohol = sd alcohol 40-2 = alcohol desnaturalizado`],
  ['solvent', 0.02, 8, `alcohol = ethanol = ethyl alcohol = alcool = alkohol = etanol`],
  ['solvent', 0.8, 10, `dimethyl isosorbide; ethoxydiglycol; acetone; ethyl acetate; butyl acetate;
    bis-ethoxydiglycol cyclohexane 1,4-dicarboxylate; isopropyl lauroyl sarcosinate; ppg-9; ppg-17; butyloctanol`],
  ['solvent', 0.5, 2, `diethoxyethyl succinate`],
  ['solvent', 0.05, 2, `isopropyl alcohol = isopropanol; propylene carbonate; triethyl citrate; triacetin; isosorbide;
    acetyl tributyl citrate; dimethyl sulfone = msm; butoxydiglycol; ethyl lactate; dipropylene glycol dibenzoate;
    perfluorodecalin; perfluorohexane; perfluoroperhydrophenanthrene; methyl perfluorobutyl ether;
    methyl perfluoroisobutyl ether; vinegar = acetum = apple cider vinegar; wine; sake`],
  ['solvent', 0.001, 0.1, `t-butyl alcohol = tert-butyl alcohol; methyl alcohol; butyl alcohol; denatonium benzoate;
    heptanol; diethyl phthalate; brucine sulfate`],
  ['propellant', 2, 50, `butane; isobutane; propane; isopentane; dimethyl ether; hydrofluorocarbon 152a;
    tetrafluoropropene; nitrogen; carbon dioxide`],
];
