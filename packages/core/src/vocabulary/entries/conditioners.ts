import type { Group } from '../types';

// prettier-ignore
export const CONDITIONERS: readonly Group[] = [
  ['skin conditioner', 0.1, 1.5, `zinc pca; undecylenoyl phenylalanine; dipalmitoyl hydroxyproline; myristyl nicotinate;
    potassium methoxysalicylate; kojic dipalmitate = kojic acid dipalmitate; cetyl tranexamate mesylate; dimethyl mea;
    cetyl tranexamate hcl; 4-t-butylcyclohexanol; piperidinepropionic acid; aluminum sucrose octasulfate`],
  ['skin conditioner', 0.5, 4, `potassium azeloyl diglycinate; hydroquinone; resorcinol; hydrogen peroxide;
    urea peroxide = carbamide peroxide; azelamidopropyl dimethyl amine; sodium sulfacetamide; thioglycolic acid`],
  ['skin conditioner', 0.05, 0.3, `allantoin = alantoína = allantoïne`],
  ['skin conditioner', 0.02, 0.4, `bisabolol = alpha-bisabolol = levomenol; dipotassium glycyrrhizate = dipotassium glycyrrhizinate
    = glycyrrhizic acid 2k; glycyrrhetinic acid;
    ammonium glycyrrhizate; tripotassium glycyrrhizate; stearyl glycyrrhetinate; glycyrrhizic acid; azelamide mea;
    disodium azelate; glucosamine hcl; glucosamine sulfate; disodium acetyl glucosamine phosphate; creatine; carnitine;
    carnitine hcl; acetyl carnitine hcl; palmitoyl carnitine; 10-hydroxydecanoic acid; sebacic acid; 1,10-decanediol;
    phytantriol; deoxyarbutin; dimethoxytolyl propylresorcinol; hydrocortisone; acetylsalicylic acid; ethyl mandelate;
    silanediol salicylate; caffeine carboxylic acid; caffeine benzoate; octadecenedioic acid; cannabidiol;
    sodium dextran sulfate; caproyl methyl serinate; methoxyphenyl t-butylphenyl propanediol; decyloxazolidinone`],
  ['skin conditioner', 0.00005, 0.05, `asiaticoside; asiatic acid; madecassic acid; oleanolic acid; ursolic acid; escin;
    darutoside; glabridin; sclareolide; hydroxyphenyl propamidobenzoic acid; n-hydroxysuccinimide; teprenone; pinanediol;
    camphanediol; sodium dna = pdrn; hydrolyzed dna; dna; sodium rna; hydrolyzed rna; guanosine; adenine;
    adenosine phosphate; adenosine triphosphate; disodium adenosine phosphate; disodium adenosine triphosphate;
    adenosine cyclic phosphate; nicotinamide mononucleotide; nicotinamide adenine dinucleotide; coenzyme a; sodium heparin;
    nicotinamide riboside chloride; hexyl nicotinate; methyl nicotinate; picolinamide; theobromine; theophylline;
    1-methylhydantoin-2-imide; glutamylamidoethyl imidazole; amino esters-1; humic acids; fulvic acid; kinetin;
    hydrolyzed sponge; retinoxytrimethylsilane; retinamide; polyethoxylated retinamide; tocopheryl retinoate;
    oleyl adapalenate; hydroxymethoxyphenyl propylmethylmethoxybenzofuran; thymol trimethoxycinnamate;
    benzyl nicotinate; myristyl malate phosphonic acid; sodium propoxyhydroxypropyl thiosulfate silica`],
  ['skin conditioner', 0.1, 60, `snail secretion filtrate`],

  ['vitamin', 0.00005, 0.05, `biotin; niacin = nicotinic acid; folic acid; cyanocobalamin = vitamin b12; riboflavin;
    sodium riboflavin phosphate; thiamine hcl; pyridoxine = vitamin b6; pyridoxine hcl; pyridoxine dipalmitate; menadione;
    phytonadione; cholecalciferol; ergocalciferol; pantothenic acid; calcium pantothenate; pantethine`],
  ['vitamin', 0.02, 0.5, `panthenyl ethyl ether; panthenyl triacetate`],

  ['amino acid', 0.0001, 0.1, `glycine; serine; alanine; proline; threonine; valine; leucine; isoleucine; lysine; lysine hcl;
    histidine; histidine hcl; phenylalanine; tyrosine; tryptophan; methionine; cysteine; cystine; glutamine; asparagine;
    glutamic acid; aspartic acid; sodium glutamate; arginine hcl; ornithine; citrulline; hydroxyproline; taurine; sarcosine;
    acetyl glutamine; alanyl glutamine; acetyl tyrosine; acetyl hydroxyproline; aminobutyric acid; theanine;
    palmitoyl proline; sodium palmitoyl proline; palmitoyl glycine; magnesium palmitoyl glutamate; yeast amino acids;
    sodium palmitoyl sarcosinate; collagen amino acids; silk amino acids; keratin amino acids; copper lysinate/prolinate`],
  ['protein', 0.0005, 0.3, `collagen; hydrolyzed collagen; soluble collagen; vegetable collagen; atelocollagen; elastin;
    succinoyl atelocollagen; hydrolyzed elastin; keratin; hydrolyzed keratin; hydrolyzed silk; silk powder = serica
    = poudre de soie; sericin; hydrolyzed rice protein; hydrolyzed soy protein; hydrolyzed wheat protein; glycoproteins;
    hydrolyzed oat protein; hydrolyzed vegetable protein; hydrolyzed lupine protein; hydrolyzed conchiolin protein;
    hydrolyzed extensin; glycine soja protein; soluble proteoglycan; lactoferrin; albumen; yogurt; yogurt powder;
    milk protein = lactis proteinum = protéine du lait; whey protein = lactis protein = protéine du petit-lait;
    milk = lac; nonfat dry milk = sine adipe lac; goat milk = caprae lac; royal jelly; bee venom; papain; bromelain;
    protease; lipase; subtilisin; amylase; catalase; hyaluronidase; soybean peroxidase`],
  ['peptide', 0.00001, 0.003, `palmitoyl oligopeptide; palmitoyl tripeptide-5; palmitoyl tripeptide-8; tripeptide-1;
    palmitoyl tripeptide-38; palmitoyl tetrapeptide-10; palmitoyl tetrapeptide-72; palmitoyl pentapeptide-5;
    palmitoyl hexapeptide-12; pentapeptide-4; myristoyl pentapeptide-4; myristoyl pentapeptide-17; biotinoyl tripeptide-1;
    manganese tripeptide-1; acetyl hexapeptide-1; acetyl octapeptide-3; acetyl tetrapeptide-2; acetyl tetrapeptide-5;
    hexapeptide-9; nonapeptide-1; dipeptide-2; sh-oligopeptide-1; sh-polypeptide-1; acetyl dipeptide-1 cetyl ester;
    dipeptide diaminobutyroyl benzylamide diacetate; tetradecyl aminobutyroylvalylaminobutyric urea trifluoroacetate;
    acetylarginyltryptophyl diphenylglycine; arginine/lysine polypeptide; ascorbic acid polypeptide;
    retinol/saccharomyces polypeptide; tripeptide-10 citrulline; palmitoyl dipeptide-5 diaminohydroxybutyrate;
    palmitoyl dipeptide-5 diaminobutyroyl hydroxythreonine`],

  ['ferment', 0.01, 3, `lactobacillus ferment; lactobacillus ferment lysate; lactobacillus; bifida ferment lysate;
    saccharomyces ferment filtrate; galactomyces ferment filtrate; lactococcus ferment lysate; bacillus ferment;
    leuconostoc/radish root ferment filtrate; leuconostoc ferment filtrate; rice ferment filtrate; micrococcus lysate;
    yeast extract = faex extract = faex = extrait de levure; yeast`],
  ['extract', 0.0001, 0.3, `centella asiatica extract; centella asiatica leaf extract; camellia sinensis leaf extract
    = green tea extract; glycyrrhiza glabra root extract = licorice root extract; aloe barbadensis leaf extract;
    aloe barbadensis leaf juice powder; rosmarinus officinalis leaf extract = rosemary leaf extract;
    chamomilla recutita flower extract; calendula officinalis flower extract; cucumis sativus fruit extract;
    curcuma longa root extract; panax ginseng root extract; salix alba bark extract; avena sativa kernel extract;
    scutellaria baicalensis root extract; houttuynia cordata extract; portulaca oleracea extract; pyrus malus fruit extract;
    melia azadirachta leaf extract; melia azadirachta flower extract; oryza sativa bran extract; algae extract;
    chondrus crispus extract; plankton extract; propolis extract; honey extract = mel extract = extrait de miel;
    royal jelly extract; collagen extract; psoralea corylifolia seed extract; olivine extract; sea silt extract;
    hypericum perforatum extract = st. john's wort = st. john's wort extract`],
];
