import type { Group } from '../types';

// prettier-ignore
export const SURFACTANTS: readonly Group[] = [
  ['emulsifier', 0.5, 2.5, `glyceryl stearate = glyceryl monostearate; glyceryl stearate se; glyceryl stearate citrate;
    polyglyceryl-3 methylglucose distearate; cetearyl olivate; polyglyceryl-6 distearate; polyglyceryl-6 stearate;
    polyglyceryl-3 distearate; polyglyceryl-2 stearate; methyl glucose sesquistearate; peg-10 dimethicone;
    cetyl peg/ppg-10/1 dimethicone; lauryl peg-9 polydimethylsiloxyethyl dimethicone; peg-30 dipolyhydroxystearate;
    peg-9 polydimethylsiloxyethyl dimethicone; polyglyceryl-3 diisostearate; polyglyceryl-3 polyricinoleate;
    polyglyceryl-6 polyricinoleate; polyglyceryl-2 dipolyhydroxystearate; polyglyceryl-4 isostearate;
    polyglyceryl-4 diisostearate/polyhydroxystearate/sebacate; polyglyceryl-2 triisostearate; peg-20 glyceryl triisostearate;
    sorbeth-30 tetraoleate; candelilla/jojoba/rice bran polyglyceryl-3 esters; propylene glycol stearate`],
  ['emulsifier', 0.25, 1.5, `peg-100 stearate; peg-40 stearate = polyoxyl 40 stearate; peg-75 stearate;
    peg-20 stearate; peg-8 stearate; jojoba wax peg-120 esters; peg-40 sorbitan peroleate; dimethicone peg-8 beeswax;
    bis-peg-12 dimethicone beeswax; polyglyceryl-3 disiloxane dimethicone; peg-7 trimethylolpropane coconut ether;
    sorbitan oleate decylglucoside crosspolymer;
    sorbitan olivate; sorbitan stearate; cetearyl glucoside; potassium cetyl phosphate; ceteareth-20; ceteareth-12;
    ceteareth-25; ceteareth-6 olivate; steareth-2; steareth-21; steareth-10; steareth-100; ceteth-20; ceteth-10;
    beheneth-20; beheneth-25; beheneth-30; isoceteth-20; oleth-10; oleth-20; laureth-23; laureth-4; sucrose stearate;
    sucrose polystearate; sucrose distearate; polyglyceryl-10 stearate; polyglyceryl-3 stearate; polyglyceryl-3 beeswax;
    polyglyceryl-6 behenate; peg-8 beeswax; tribehenin peg-20 esters; peg-20 methyl glucose sesquistearate;
    sodium stearoyl lactylate; sorbitan sesquioleate; glycol stearate; glycol distearate; glycol palmitate;
    peg/ppg-18/18 dimethicone; peg-12 dimethicone; peg-8 dimethicone; peg-11 methyl ether dimethicone; cetyl phosphate;
    dicetyl phosphate; c20-22 alkyl phosphate; ceteth-10 phosphate; c12-20 acid peg-8 ester; octyldodecyl xyloside`],
  ['emulsifier', 0.06, 1, `polysorbate 20; polysorbate 60; polysorbate 40;
    polysorbate 80; polysorbate 85; peg-40 hydrogenated castor oil; peg-60 hydrogenated castor oil;
    peg-35 castor oil; polyglyceryl-10 laurate; polyglyceryl-10 myristate; polyglyceryl-10 oleate; polyglyceryl-4 caprate;
    polyglyceryl-10 dioleate; polyglyceryl-6 caprylate; polyglyceryl-4 laurate; octyldodeceth-16; ppg-26-buteth-26;
    ppg-13-decyltetradeceth-24; ppg-6-decyltetradeceth-30; ppg-5-ceteth-20; ppg-1-peg-9 lauryl glycol ether;
    c12-14 alketh-12 = c12-14 pareth-12; c12-13 alketh-9 = c12-13 pareth-9; c12-20 alkyl glucoside; arachidyl glucoside;
    sodium stearoyl glutamate; disodium stearoyl glutamate; sodium methyl stearoyl taurate; sodium cetearyl sulfate;
    caprylyl/capryl glucoside; heptyl glucoside; myristyl glucoside; sucrose laurate; sucrose palmitate; sucrose cocoate;
    sorbitan laurate; sorbitan palmitate; sorbitan tristearate; sorbitan trioleate; glyceryl oleate; glyceryl laurate;
    glyceryl oleate citrate; glyceryl citrate/lactate/linoleate/oleate; glyceryl distearate; glyceryl dioleate;
    steareth-20; poloxamer 407; poloxamer 338; poloxamer 188; polyhydroxystearic acid; trilaureth-4 phosphate`],
  ['emulsifier', 0.02, 0.7, `hydrogenated lecithin; lecithin = soy lecithin; lysolecithin; hydroxylated lecithin;
    sodium lauroyl lactylate; inulin lauryl carbamate; stearoyl inulin; choleth-24; ceteth-24; ceteth-3; ceteth-5;
    peg-5 rapeseed sterol; peg-10 rapeseed sterol; peg-10 phytosterol; hydrogenated palm glycerides citrate;
    sucrose tetrastearate triacetate; sucrose dilaurate; sodium starch octenylsuccinate; octoxynol-9; nonoxynol-9`],
  ['emulsifier', 0.01, 0.1, `sorbitan isostearate; sorbitan oleate; laureth-7; laureth-12; trideceth-6; trideceth-9;
    trideceth-10; trideceth-12; trideceth-6 phosphate; sodium surfactin; sodium dilauramidoglutamide lysine; saponins`],

  ['surfactant', 2, 12, `sodium laureth sulfate = sodium lauryl ether sulfate = sodium laureth sulphate; sodium coco-sulfate;
    sodium lauryl sulfate = sodium lauryl sulphate;
    ammonium lauryl sulfate; ammonium laureth sulfate; sodium myreth sulfate; sodium trideceth sulfate; tea-lauryl sulfate;
    sodium c12-13 pareth sulfate; sodium c14-16 olefin sulfonate; sodium cocoyl isethionate; sodium lauroyl isethionate;
    sodium lauroyl methyl isethionate; sodium cocoyl glycinate; potassium cocoyl glycinate; sodium lauroyl glycinate;
    sodium palmate; sodium palm kernelate; sodium cocoate; sodium tallowate; sodium olivate; potassium cocoate;
    potassium myristate; potassium laurate; potassium stearate; potassium palmitate`],
  ['surfactant', 0.6, 6, `cocamidopropyl betaine; coco-betaine; lauryl betaine; lauramidopropyl betaine;
    cocamidopropyl hydroxysultaine; lauryl hydroxysultaine; decyl glucoside; coco-glucoside;
    lauryl glucoside; sodium methyl cocoyl taurate; sodium methyl oleoyl taurate; sodium cocoyl glutamate;
    disodium cocoyl glutamate; sodium lauroyl glutamate; tea-cocoyl glutamate; sodium lauroyl sarcosinate;
    sodium cocoyl alaninate; disodium cocoamphodiacetate; disodium cocoamphodipropionate; sodium cocoamphoacetate;
    sodium lauroamphoacetate; disodium lauroamphodiacetate; disodium laureth sulfosuccinate; sodium lauryl sulfoacetate;
    disodium lauryl sulfosuccinate; peg-7 glyceryl cocoate; peg-6 caprylic/capric glycerides; poloxamer 184;
    peg-200 hydrogenated glyceryl palmate; peg-80 sorbitan laurate; cocamide mea; cocamide dea; cocamide mipa;
    ppg-2 hydroxyethyl cocamide; peg-4 rapeseedamide; capryloyl/caproyl methyl glucamide; lauramine oxide;
    lauroyl/myristoyl methyl glucamide; sodium lauroyl oat amino acids; sodium cocoyl apple amino acids;
    sodium laurylglucosides hydroxypropylsulfonate; sodium lauryl glucose carboxylate; cocamidopropyl dimethylamine`],
  ['surfactant', 0.1, 2, `sodium isethionate; sodium stearate; sodium laurate; sodium oleate; sodium xylenesulfonate;
    laureth-2; laureth-3; sodium dodecylbenzenesulfonate; tea-dodecylbenzenesulfonate; disodium coco-glucoside citrate;
    cocamidopropyl pg-dimonium chloride phosphate; sodium coco pg-dimonium chloride phosphate; stearamide amp;
    diethylhexyl sodium sulfosuccinate; trisodium sulfosuccinate; arginine cocoate; cocoyl proline`],

  ['hair conditioner', 0.3, 3, `behentrimonium chloride; behentrimonium methosulfate; cetrimonium chloride;
    distearyldimonium chloride; dicetyldimonium chloride; steartrimonium chloride; stearamidopropyl dimethylamine;
    palmitamidopropyltrimonium chloride; distearoylethyl hydroxyethylmonium methosulfate; stearalkonium chloride`],
  ['hair conditioner', 0.02, 0.5, `guar hydroxypropyltrimonium chloride; hydroxypropyl guar hydroxypropyltrimonium chloride;
    polyquaternium-4; polyquaternium-6; polyquaternium-7; polyquaternium-10; polyquaternium-22; polyquaternium-37;
    polyquaternium-39; quaternium-22; quaternium-80; cetrimonium bromide; di-c12-18 alkyl dimonium chloride`],
];
