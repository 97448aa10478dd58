import type { Group } from '../types';

// prettier-ignore
export const TEXTURE: readonly Group[] = [
  ['thickener', 0.03, 0.3, `xanthan gum = goma xantana = gomme xanthane; dehydroxanthan gum; sclerotium gum`],
  ['thickener', 0.12, 0.45, `carbomer = carbomer 940 = carbomer 980 = carbomère = carbomero = carbopol
    = carboxyvinyl polymer = carbomer homopolymer = carbomer homopolymer type c; sodium carbomer;
    acrylates/c10-30 alkyl acrylate crosspolymer; acrylates/vinyl isodecanoate crosspolymer`],
  ['thickener', 0.01, 0.2, `gellan gum; welan gum; cyamopsis tetragonoloba gum = guar gum; hydroxypropyl guar; agar; algin;
    sodium alginate; potassium alginate; calcium alginate; hydrolyzed algin; carrageenan; sodium carrageenan; pectin;
    chondrus crispus; chondrus crispus powder; cellulose gum; ceratonia siliqua gum; caesalpinia spinosa gum; glucomannan;
    acacia senegal gum = gum arabic; tamarindus indica seed gum; succinoglycan; rhizobian gum; pullulan; amylopectin;
    hydrolyzed sclerotium gum; galactoarabinan; dextran; gelatin; glyceryl acrylate/acrylic acid copolymer;
    pvm/ma copolymer; pvm/ma decadiene crosspolymer; peg-14m; peg-45m; peg-90m; peg-7m; polyacrylic acid; chitosan`],
  ['thickener', 0.08, 0.6, `hydroxyethylcellulose; hydroxypropyl methylcellulose; methylcellulose;
    hydroxypropylcellulose; cetyl hydroxyethylcellulose; hydroxypropyl methylcellulose stearoxy ether; ethylcellulose;
    sodium polyacrylate; sodium polyacrylate starch; sodium acrylic acid/ma copolymer; acrylic acid/vp crosspolymer`],
  ['thickener', 0.2, 1, `ammonium acryloyldimethyltaurate/vp copolymer; polyacrylate crosspolymer-6; polyacrylate-13;
    hydroxyethyl acrylate/sodium acryloyldimethyl taurate copolymer; polyacrylamide; sodium acrylates copolymer;
    sodium acrylate/sodium acryloyldimethyl taurate copolymer; sodium polyacryloyldimethyl taurate;
    ammonium polyacryloyldimethyl taurate = ammonium polyacryldimethyltauramide; polyacrylate crosspolymer-11;
    ammonium acryloyldimethyltaurate/beheneth-25 methacrylate crosspolymer; sodium acrylates crosspolymer-2;
    acrylamide/sodium acryloyldimethyltaurate copolymer; dimethylacrylamide/sodium acryloyldimethyltaurate crosspolymer;
    acrylates/beheneth-25 methacrylate copolymer; acrylates/steareth-20 methacrylate copolymer; acrylates crosspolymer-4;
    peg-240/hdi copolymer bis-decyltetradeceth-20 ether; peg-150 distearate; peg-120 methyl glucose dioleate;
    peg-150 pentaerythrityl tetrastearate; peg-55 propylene glycol oleate; disteareth-75 ipdi; disteareth-100 ipdi;
    magnesium aluminum silicate; sodium magnesium silicate; lithium magnesium sodium silicate; hectorite;
    disteardimonium hectorite; stearalkonium hectorite; stearalkonium bentonite; quaternium-90 bentonite;
    quaternium-18 bentonite; hydroxypropyl starch phosphate; sodium hydroxypropyl starch phosphate; dextrin palmitate;
    potato starch modified; dibutyl lauroyl glutamide; dibutyl ethylhexanoyl glutamide; poly c10-30 alkyl acrylate;
    ethylene/propylene/styrene copolymer; butylene/ethylene/styrene copolymer; aluminum/magnesium hydroxide stearate`],
  ['thickener', 0.003, 0.2, `maltodextrin; dextrin; cyclodextrin; hydroxypropyl cyclodextrin; hydrolyzed corn starch;
    hydrolyzed corn starch octenylsuccinate`],

  ['film former', 0.1, 2.5, `acrylates copolymer; styrene/acrylates copolymer; pvp = polyvinylpyrrolidone = povidone;
    vp/va copolymer; vp/eicosene copolymer; vp/hexadecene copolymer; triacontanyl pvp; polyvinyl alcohol; polyester-7;
    polyester-8; polyester-5; polyamide-3; polyamide-8; polyurethane-35; polyimide-1; acrylates/dimethicone copolymer;
    acrylates/octylacrylamide copolymer; capryloyl glycerin/sebacic acid copolymer; castor oil/ipdi copolymer;
    dilinoleic acid/butanediol copolymer; dilinoleic acid/propanediol copolymer; ppg-12/smdi copolymer; nitrocellulose;
    hydrogenated styrene/isoprene copolymer; hydrogenated polycyclopentadiene; sodium polystyrene sulfonate; shellac;
    vp/polycarbamyl polyglycol ester; glyceryl rosinate; rosin = colophonium; cellulose acetate butyrate;
    hydrolyzed wheat protein/pvp crosspolymer`],
  ['film former', 0.001, 0.5, `lactic acid/glycolic acid copolymer; polylactic acid = poly-l-lactic acid; polyglycolic acid;
    polycaprolactone; allyl methacrylates crosspolymer; methyl methacrylate/glycol dimethacrylate crosspolymer;
    acrylates/ammonium methacrylate copolymer; polyoxymethylene urea; polyoxymethylene melamine; polylysine;
    methoxy peg-114/polyepsilon caprolactone; sodium starch glycolate`],

  ['powder', 1, 20, `kaolin; bentonite; montmorillonite; illite; moroccan lava clay; solum fullonum = fuller's earth; talc;
    hydrated silica; calcium carbonate; diatomaceous earth = solum diatomeae; dicalcium phosphate; pumice; perlite;
    dicalcium phosphate dihydrate; aluminum chlorohydrate; aluminum zirconium tetrachlorohydrex gly; calamine;
    aluminum sesquichlorohydrate; potassium alum`],
  ['powder', 0.15, 3, `silica; silica silylate; silica dimethyl silylate; cellulose; microcrystalline cellulose;
    zea mays starch = corn starch; tapioca starch; oryza sativa starch = rice starch; aluminum starch octenylsuccinate;
    distarch phosphate; nylon-12; nylon-6; polymethyl methacrylate; methyl methacrylate crosspolymer; boron nitride;
    hdi/trimethylol hexyllactone crosspolymer; ethylene/acrylic acid copolymer; lauroyl lysine; magnesium stearate;
    zinc stearate; calcium stearate; aluminum stearate; aluminum distearate; magnesium carbonate; magnesium hydroxide;
    zeolite; barium sulfate; cellulose acetate; polyethylene terephthalate; ptfe; hydroxyapatite; zinc ricinoleate;
    calcium silicate; calcium sulfate; volcanic ash; volcanic soil; volcanic sand; peat; silt; sea silt = maris limus;
    polypropylene; polymethylsilsesquioxane/silica crosspolymer`],
  ['powder', 0.01, 1, `alumina; aluminum hydroxide; magnesium oxide; charcoal powder = activated charcoal = charcoal;
    sodium potassium aluminum silicate; calcium sodium borosilicate; calcium aluminum borosilicate; sodium silicate;
    synthetic fluorphlogopite; sodium magnesium fluorosilicate; quartz = quartz powder`],
  ['powder', 0.00001, 0.05, `gold = colloidal gold; silver = colloidal silver; platinum powder = colloidal platinum;
    diamond powder; pearl powder; amber powder; amethyst powder; ruby powder; sapphire powder; jade powder; garnet powder;
    nephrite powder; tourmaline; malachite; synthetic sapphire; tin oxide; fullerenes`],
];
