import type { Group } from '../types';

// prettier-ignore
export const EMOLLIENTS: readonly Group[] = [
  ['emollient', 1, 8, `caprylic/capric triglyceride = caprylic/capric triglycerides = mct oil
    = fractionated coconut oil; cetyl ethylhexanoate;
    triethylhexanoin; ethylhexyl palmitate = octyl palmitate; c12-15 alkyl benzoate; dicaprylyl carbonate;
    isononyl isononanoate; coco-caprylate/caprate; coco-caprylate; isopropyl myristate; isopropyl palmitate;
    hydrogenated polydecene; hydrogenated poly(c6-14 olefin); pentaerythrityl tetraethylhexanoate; dibutyl adipate;
    mineral oil = paraffinum liquidum = liquid paraffin = huile minerale = aceite mineral;
    petrolatum = white petrolatum = petroleum jelly = vaseline; isododecane; dicaprylyl ether; ethylhexyl stearate;
    butyloctyl salicylate; diisopropyl sebacate; diisopropyl adipate; neopentyl glycol diheptanoate; triheptanoin;
    isodecyl neopentanoate; cetearyl isononanoate; cetearyl ethylhexanoate; propylheptyl caprylate; isoamyl laurate;
    butylene glycol dicaprylate/dicaprate; propylene glycol dicaprylate/dicaprate; diethylhexyl carbonate`],
  ['emollient', 0.5, 6, `squalane; hydrogenated polyisobutene; octyldodecanol; isohexadecane; diisostearyl malate;
    c9-12 alkane; c13-15 alkane; c15-19 alkane; c18-21 alkane; coconut alkanes; undecane; tridecane; dodecane; polydecene;
    polybutene; hydrogenated farnesene; hydrogenated didecene; isoeicosane; bis-diglyceryl polyacyladipate-2;
    bis-diglyceryl polyacyladipate-1; pentaerythrityl tetraisostearate; diheptyl succinate; diethylhexyl succinate;
    diisooctyl succinate; caprylic/capric/myristic/stearic triglyceride; caprylic/capric/succinic triglyceride;
    caprylic/capric glycerides; c10-18 triglycerides; cocoglycerides; hydrogenated ethylhexyl olivate; ethylhexyl olivate;
    isopropyl isostearate; isostearyl isostearate; isostearyl neopentanoate; isostearyl palmitate; octyldodecyl myristate;
    octyldodecyl neopentanoate; octyldodecyl stearoyl stearate; isocetyl stearate; isocetyl stearoyl stearate;
    decyl oleate; decyl cocoate; hexyl laurate; heptyl undecylenate; tridecyl trimellitate; tridecyl stearate;
    neopentyl glycol diethylhexanoate; neopentyl glycol dicaprate; propylene glycol dicaprate; propanediol dicaprylate;
    propanediol dicaprylate/caprate; ethylhexyl isononanoate; ethylhexyl hydroxystearate; isoamyl cocoate; triolein;
    triisostearin; tricaprylin; caprylyl caprylate/caprate; hexyldecanol; hexyldecyl stearate; hexyldecyl laurate;
    hexyldecyl ethylhexanoate; shea butter ethyl esters; ppg-15 stearyl ether; ppg-14 butyl ether; ppg-3 myristyl ether;
    ppg-2 myristyl ether propionate; ppg-3 benzyl ether myristate; ppg-3 dipivalate; phenethyl benzoate;
    trimethylolpropane triisostearate; trimethylolpropane tricaprylate/tricaprate; trioctyldodecyl citrate;
    dipentaerythrityl hexacaprylate/hexacaprate; dipentaerythrityl hexa c5-9 acid esters; c12-15 alkyl lactate;
    pentaerythrityl tetracaprylate/tetracaprate; di-c12-13 alkyl malate; di-c12-15 alkyl fumarate; oleyl erucate;
    lanolin = adeps lanae; lanolin oil; ethylhexyl methoxycrylene; diethylhexyl 2,6-naphthalate; tridecyl salicylate;
    dimer dilinoleyl dimer dilinoleate; isosorbide dicaprylate; ethyl macadamiate; ethyl oleate; tallow`],
  ['emollient', 0.1, 2, `jojoba esters; hydrolyzed jojoba esters; c13-14 isoparaffin; c13-16 isoparaffin; c13-14 alkane;
    c11-13 isoparaffin; polyisobutene; myristyl myristate; myristyl lactate; lauryl lactate; cetyl lactate; lauryl laurate;
    cetyl ricinoleate; stearyl heptanoate; stearyl caprylate; oleyl alcohol; isostearyl alcohol; isostearic acid;
    phytosteryl macadamiate; phytosteryl oleate; phytosteryl isostearate; phytosteryl/octyldodecyl lauroyl glutamate;
    phytosteryl/behenyl/octyldodecyl lauroyl glutamate; phytosteryl/isostearyl/cetyl/stearyl/behenyl dimer dilinoleate;
    bis-behenyl/isostearyl/phytosteryl dimer dilinoleyl dimer dilinoleate; phytosteryl canola glycerides; squalene;
    dipentaerythrityl hexahydroxystearate/hexastearate/hexarosinate; dipentaerythrityl hexahydroxystearate;
    dipentaerythrityl tri-polyhydroxystearate; hydrogenated coco-glycerides; hydrogenated vegetable glycerides;
    hydrogenated palm glycerides; hydrogenated palm kernel glycerides; hydrogenated olive oil unsaponifiables;
    c10-30 cholesterol/lanosterol esters; oleic/linoleic/linolenic polyglycerides; meadowfoam estolide; octadecene;
    jojoba oil/macadamia seed oil esters; methyl hydrogenated rosinate; methyl dihydroabietate; octyldodecyl pca;
    lanolin alcohol; acetylated lanolin; acetylated lanolin alcohol; ethyl linoleate; butyl avocadate; lauryl pca`],

  ['oil', 0.5, 4, `butyrospermum parkii butter = shea butter = beurre de karité = vitellaria paradoxa butter;
    hydrogenated vegetable oil; vegetable oil = olus oil = huile végétale`],
  ['oil', 0.02, 3, `helianthus annuus seed oil = sunflower oil = sunflower seed oil; canola oil; hydrogenated castor oil;
    simmondsia chinensis seed oil = jojoba oil = jojoba seed oil; cocos nucifera oil = coconut oil;
    olea europaea fruit oil = olive oil; prunus amygdalus dulcis oil = sweet almond oil; persea gratissima oil = avocado oil;
    carthamus tinctorius seed oil = safflower oil; vitis vinifera seed oil = grapeseed oil;
    limnanthes alba seed oil = meadowfoam seed oil; ricinus communis seed oil = castor oil; glycine soja oil = soybean oil;
    argania spinosa kernel oil = argan oil; macadamia ternifolia seed oil; macadamia integrifolia seed oil;
    rosa canina fruit oil = rosehip oil; prunus armeniaca kernel oil = apricot kernel oil; sclerocarya birrea seed oil;
    oryza sativa bran oil = rice bran oil; sesamum indicum seed oil = sesame oil; oenothera biennis oil;
    camellia japonica seed oil; moringa oleifera seed oil; cannabis sativa seed oil; elaeis guineensis oil = palm oil;
    theobroma cacao seed butter = cocoa butter; mangifera indica seed butter = mango butter; emu oil; horse fat`],

  ['silicone', 1.5, 12, `cyclopentasiloxane; cyclohexasiloxane; cyclomethicone; cyclotetrasiloxane; methyl trimethicone;
    trisiloxane; disiloxane = hexamethyldisiloxane; ethyl trisiloxane`],
  ['silicone', 0.6, 6, `dimethicone = dimeticone = dimeticona; phenyl trimethicone; caprylyl methicone; vinyl dimethicone;
    diphenylsiloxy phenyl trimethicone; diphenyl dimethicone; polydiethylsiloxane`],
  ['silicone', 0.15, 3, `polysilicone-11; dimethicone crosspolymer; dimethicone/vinyl dimethicone crosspolymer;
    vinyl dimethicone/methicone silsesquioxane crosspolymer; dimethicone/phenyl vinyl dimethicone crosspolymer;
    dimethicone/peg-10/15 crosspolymer; polymethylsilsesquioxane; trimethylsiloxysilicate; stearyl dimethicone;
    cetyl dimethicone; cetearyl methicone; c30-45 alkyl methicone; bis-stearyl dimethicone; pca dimethicone;
    bis-hydroxyethoxypropyl dimethicone; stearoxytrimethylsilane; polypropylsilsesquioxane;
    phenylpropyldimethylsiloxysilicate`],
  ['silicone', 0.02, 0.8, `dimethiconol; methicone; hydrogen dimethicone; simethicone; triethoxycaprylylsilane;
    amodimethicone; bis-aminopropyl dimethicone; dimethicone silylate; silanetriol; methylsilanol mannuronate;
    isopropyl titanium triisostearate; disodium carboxyethyl siliconate`],

  ['wax', 0.6, 3, `cetearyl alcohol = cetostearyl alcohol = alcohol cetearílico; cetyl alcohol = alcohol cetílico`],
  ['wax', 0.3, 2, `stearyl alcohol; behenyl alcohol; stearic acid = ácido esteárico; c14-22 alcohols; cetyl palmitate;
    cetyl esters; beeswax = cera alba = cire d'abeille = cera flava = cera de abejas; synthetic beeswax; synthetic wax;
    microcrystalline wax = cera microcristallina = cire microcristalline; paraffin; ceresin; ozokerite; tribehenin;
    euphorbia cerifera wax = candelilla wax = candelilla cera = euphorbia cerifera cera = cire de candelilla
    = candelilla cera hydrocarbons; copernicia cerifera wax = carnauba wax = copernicia cerifera cera = cera carnauba
    = cire de carnauba; helianthus annuus seed wax; oryza sativa bran wax; pentaerythrityl distearate; polyethylene;
    emulsifying wax = emulsifying wax nf; c18-36 acid triglyceride; behenyl behenate; stearyl stearate; c30-45 olefin`],
  ['wax', 0.05, 1, `palmitic acid; myristic acid; lauric acid; behenic acid; arachidyl alcohol; myristyl alcohol;
    lauryl alcohol; coconut alcohol; c12-16 alcohols; c20-22 alcohols; c20-40 alcohols; batyl alcohol; jojoba alcohol;
    hydroxystearic acid; trihydroxystearin; coconut acid; hydrogenated coconut acid; palm acid; palm kernel acid;
    glyceryl behenate; glyceryl dibehenate; glyceryl behenate/eicosadioate; distearyl ether; brassica glycerides;
    candelilla wax esters`],

  ['lipid', 0.002, 0.3, `cholesterol; phytosterols; beta-sitosterol; glycine soja sterols; brassica campestris sterols;
    punica granatum sterols; linoleic acid; linolenic acid; oleic acid; arachidic acid; caprylic acid; capric acid;
    phospholipids; phosphatidylcholine; hydrogenated phosphatidylcholine; phosphatidylglycerol; glyceryl linoleate;
    glyceryl linolenate; isomerized linoleic acid; cetyl-pg hydroxyethyl palmitamide; hydroxypropyl bispalmitamide mea;
    hydroxypropyl bislauramide mea; myristoyl/palmitoyl oxostearamide/arachamide mea; palmitamide mea;
    bis-capryloyloxypalmitamido isopropanol; dihydroxyisopropyl palmoylpalmamide; cetylhydroxyproline palmitamide`],
  ['lipid', 0.00005, 0.03, `phytosphingosine; sphingolipids; glycosphingolipids; glycolipids; sphingosine; sphinganine;
    caprooyl phytosphingosine; caprooyl sphingosine; tetraacetylphytosphingosine; salicyloyl phytosphingosine;
    hydroxypalmitoyl sphinganine; 2-oleamido-1,3-octadecanediol; glucosyl ceramide; cerebrosides; phytosphingosine hcl;
    docosahexaenoic acid; eicosapentaenoic acid; arachidonic acid; palmitoleic acid; xymenynic acid`],
];
