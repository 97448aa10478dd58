import type { Group } from '../types';

// prettier-ignore
export const BASES: readonly Group[] = [
  ['water', 45, 90, `water = aqua = eau = agua = acqua = wasser = purified water = deionized water`],
  ['humectant', 2, 10, `glycerin = glycerine = glycerol; butylene glycol; propanediol; dipropylene glycol;
    propylene glycol; methylpropanediol`],
  ['humectant', 0.5, 3, `pentylene glycol; 1,2-hexanediol; betaine; sorbitol; trehalose; sodium pca; glycereth-26`],
  ['solvent', 2, 15, `alcohol; alcohol denat.; dimethyl isosorbide; ethoxydiglycol`],
  ['emollient', 1, 8, `caprylic/capric triglyceride; squalane; c12-15 alkyl benzoate; dicaprylyl carbonate;
    isopropyl myristate; ethylhexyl palmitate; octyldodecanol; petrolatum; mineral oil = paraffinum liquidum`],
  ['silicone', 1, 8, `dimethicone; cyclopentasiloxane; cyclohexasiloxane`],
  ['wax', 0.8, 4, `cetearyl alcohol; cetyl alcohol; stearyl alcohol; behenyl alcohol; stearic acid; beeswax = cera alba`],
  ['emulsifier', 0.3, 2.5, `glyceryl stearate; peg-100 stearate; polysorbate 20; polysorbate 60; polysorbate 80; lecithin`],
  ['thickener', 0.1, 0.6, `xanthan gum; carbomer; hydroxyethylcellulose; sclerotium gum`],
  ['preservative', 0.1, 0.9, `phenoxyethanol; ethylhexylglycerin; caprylyl glycol; sodium benzoate; potassium sorbate`],
  ['pH adjuster', 0.02, 0.5, `sodium hydroxide; citric acid; triethanolamine; tromethamine; sodium citrate; arginine`],
  ['antioxidant', 0.02, 0.5, `tocopherol; tocopheryl acetate; ferulic acid; bht`],
  ['skin conditioner', 0.1, 1, `zinc pca; allantoin; bisabolol`],
  ['salt', 0.05, 1, `sodium chloride`],
  ['chelator', 0.02, 0.15, `disodium edta`],
  ['fragrance', 0.02, 0.5, `fragrance = parfum`],
];
