import type { Group } from '../types';

// prettier-ignore
export const KEEPING: readonly Group[] = [
  ['preservative', 0.3, 0.8, `phenoxyethanol = 2-phenoxyethanol = fenoxietanol; hydroxyacetophenone`],
  ['preservative', 0.08, 0.6, `benzyl alcohol = alcohol bencílico; caprylyl glycol = 1,2-octanediol = octanediol;
    glyceryl caprylate; phenethyl alcohol = phenylethyl alcohol; phenylpropanol; sodium levulinate;
    levulinic acid; sorbitan caprylate; glyceryl caprylate/caprate; phenoxyisopropanol; xylityl sesquicaprylate;
    methylheptylglycerin; hexylglycerin; caprylyl glyceryl ether; capryloyl glycine; undecylenoyl glycine`],
  ['preservative', 0.1, 0.3, `chlorphenesin; methylparaben = metilparabeno; sodium methylparaben;
    diazolidinyl urea; imidazolidinyl urea; dmdm hydantoin = dmdm hidantoina; sodium hydroxymethylglycinate`],
  ['preservative', 0.04, 0.15, `ethylhexylglycerin`],
  ['preservative', 0.03, 0.3, `ethylparaben; sodium ethylparaben; decylene glycol;
    propylparaben = propilparabeno; sodium propylparaben; butylparaben; sodium butylparaben; isobutylparaben;
    isopropylparaben; dehydroacetic acid; sodium dehydroacetate; caprylhydroxamic acid; glyceryl undecylenate; p-anisic acid;
    sodium anisate; piroctone olamine; triclosan; triclocarban; climbazole; chloroxylenol; zinc pyrithione;
    quaternium-15; sodium salicylate; raspberry ketone; undecylenic acid; dichlorobenzyl alcohol; dedm hydantoin;
    dm hydantoin; mdm hydantoin; ethyl lauroyl arginate hcl`],
  ['preservative', 0.001, 0.3, `sodium benzoate = benzoato de sodio; potassium sorbate = sorbato de potasio; benzoic acid;
    sorbic acid; potassium benzoate; 4-hydroxybenzoic acid; 3-hydroxybenzoic acid; formic acid; sodium formate`],
  ['preservative', 0.005, 0.1, `chlorhexidine digluconate = chlorhexidine gluconate; chlorhexidine; o-cymen-5-ol; tropolone;
    chlorhexidine dihydrochloride; polyaminopropyl biguanide; benzalkonium chloride; benzethonium chloride; glutaral;
    cetylpyridinium chloride; 2-bromo-2-nitropropane-1,3-diol; silver citrate; hexamidine diisethionate; hinokitiol;
    myrtrimonium bromide; didecyldimonium chloride; hypochlorous acid; sodium hypochlorite; lactoperoxidase; glucose oxidase`],
  ['preservative', 0.0001, 0.01, `methylisothiazolinone; methylchloroisothiazolinone; iodopropynyl butylcarbamate`],

  ['chelator', 0.02, 0.1, `disodium edta = edetate disodium = edta disódico = disodium edetate = edta-2na;
    tetrasodium edta = edta-4na; trisodium edta = edta-3na; edta = edetate = edetic acid;
    dipotassium edta; calcium disodium edta; hedta; trisodium hedta; trisodium nta; sodium phytate; pentasodium pentetate;
    trisodium ethylenediamine disuccinate; tetrasodium glutamate diacetate; etidronic acid; tetrasodium etidronate;
    trisodium dicarboxymethyl alaninate; tetrasodium iminodisuccinate; sodium metaphosphate; sodium hexametaphosphate`],
  ['chelator', 0.02, 0.5, `phytic acid; sodium gluconate; gluconic acid; tetrasodium pyrophosphate; disodium pyrophosphate;
    tetrapotassium pyrophosphate; pentasodium triphosphate; glucarolactone; glucuronolactone; glucoheptonolactone`],

  ['pH adjuster', 0.01, 1, `sodium hydroxide = hidróxido de sodio; potassium hydroxide; ammonium hydroxide = ammonia;
    triethanolamine = trolamine = trietanolamina; aminomethyl propanol; aminomethyl propanediol; ethanolamine;
    tetrahydroxypropyl ethylenediamine; sodium glycolate; ammonium glycolate; diisopropanolamine; triisopropanolamine`],
  ['pH adjuster', 0.08, 0.4, `tromethamine`],
  ['pH adjuster', 0.02, 0.5, `arginine = l-arginine`],
  ['pH adjuster', 0.002, 0.2, `citric acid = acide citrique = ácido cítrico = citronensäure; potassium citrate;
    sodium citrate = trisodium citrate; monosodium citrate; malic acid; tartaric acid; succinic acid; fumaric acid;
    acetic acid; adipic acid; pyruvic acid; boric acid; phosphoric acid; hydrochloric acid; sulfuric acid; sodium acetate;
    disodium phosphate; sodium phosphate; trisodium phosphate; potassium phosphate; dipotassium phosphate; sodium borate;
    potassium borate; sodium bicarbonate = baking soda; sodium carbonate; potassium carbonate; calcium hydroxide;
    disodium succinate; sodium succinate; sodium bisulfate; dihydroxyacetic acid; benzilic acid; maltobionic acid`],

  ['salt', 0.01, 1, `sodium chloride = salt = cloruro de sodio = chlorure de sodium; magnesium sulfate; sodium sulfate;
    sea salt = maris sal = sel marin = dead sea salt; sodium saccharin; saccharin; sucralose; stevioside; potassium nitrate;
    sodium fluoride; sodium monofluorophosphate; stannous fluoride; olaflur; zinc citrate; zinc lactate`],
  ['salt', 0.001, 0.2, `potassium chloride; calcium chloride; magnesium chloride; zinc chloride; ammonium chloride;
    zinc sulfate; copper sulfate; potassium sulfate; sodium sulfide; magnesium nitrate; sodium nitrate; zinc gluconate;
    copper gluconate; calcium gluconate; magnesium gluconate; manganese gluconate; potassium gluconate; calcium lactate;
    magnesium aspartate; zinc aspartate; potassium magnesium aspartate; calcium ketogluconate; sodium glycerophosphate;
    zinc acetate; sodium thiosulfate; potassium cornate; potassium soyate`],

  ['antioxidant', 0.05, 0.7, `tocopheryl acetate = vitamin e acetate = tocopherol acetate = acetato de tocoferilo;
    ferulic acid; diethylhexyl syringylidenemalonate; acetyl zingerone; phloretin`],
  ['antioxidant', 0.0005, 0.2, `tocopherol = vitamin e = mixed tocopherols = alpha-tocopherol = tocoferol
    = vitamina e = vitamine e;
    resveratrol; carnosine; ascorbyl palmitate; ascorbyl dipalmitate; ascorbyl stearate; sodium ascorbate; oryzanol;
    calcium ascorbate; potassium ascorbate; magnesium ascorbate; aminopropyl ascorbyl phosphate; 2-o-ethyl ascorbic acid;
    3-o-cetyl ascorbic acid; diethyl ascorbic acid; dehydroascorbic acid; 3-glyceryl ascorbate; bis-glyceryl ascorbate;
    trisodium ascorbyl palmitate phosphate; ascorbyl methylsilanol pectinate; ascorbyl tocopheryl maleate;
    sodium tocopheryl phosphate; tocopheryl succinate; tocopheryl linoleate; tocopheryl glucoside; tocopheryl nicotinate;
    tocophersolan; ethyl ferulate; arginine ferulate; hydroxydecyl ubiquinone = idebenone; thioctic acid = lipoic acid`],
  ['antioxidant', 0.01, 0.1, `bht = butylated hydroxytoluene; bha = butylated hydroxyanisole; tbhq; propyl gallate;
    pentaerythrityl tetra-di-t-butyl hydroxyhydrocinnamate; sodium metabisulfite; sodium sulfite; sodium bisulfite;
    potassium metabisulfite; hydroxymethoxyphenyl decanone; tris(tetramethylhydroxypiperidinol) citrate; erythorbic acid;
    benzotriazolyl dodecyl p-cresol; sodium benzotriazolyl butylphenol sulfonate; benzophenone-1; benzophenone-2`],
  ['antioxidant', 0.00005, 0.05, `ubiquinone = coenzyme q10; glutathione; oxidized glutathione; ergothioneine; tocotrienols;
    superoxide dismutase; astaxanthin; lycopene; xanthophylls = xanthophyll = lutein; quercetin; rutin; glucosylrutin;
    troxerutin; disodium rutinyl disulfate; hesperidin; glucosyl hesperidin; hesperidin methyl chalcone; naringenin;
    epigallocatechin gallate = egcg; epigallocatechin gallatyl glucoside; gallyl glucoside; diglucosyl gallic acid;
    gallic acid; ellagic acid; caffeic acid; chlorogenic acids; rosmarinic acid; cinnamic acid; hydroxycinnamic acid;
    tannic acid; nordihydroguaiaretic acid; dimethylmethoxy chromanol; dimethylmethoxy chromanyl palmitate; genistein;
    soy isoflavones; bioflavonoids; chrysin; baicalin; silymarin; curcumin; tetrahydrodiferuloylmethane; hydroxytyrosol;
    tetrahydrodemethoxydiferuloylmethane; tetrahydrobisdemethoxydiferuloylmethane; honokiol; magnolol; melatonin;
    thiotaurine; decarboxy carnosine hcl; ethylbisiminomethylguaiacol manganese chloride; acetyl cysteine`],

  ['fragrance', 0.01, 0.3, `fragrance = parfum = perfume = fragancia = fragrância = profumo = duftstoffe
    = natural fragrance; aroma = flavor = flavour = flavors = natural flavor = arôme`],
  ['fragrance', 0.0001, 0.01, `limonene = d-limonene; linalool; citronellol; geraniol; citral; eugenol; isoeugenol; coumarin;
    farnesol; hexyl cinnamal; amyl cinnamal; cinnamal; cinnamyl alcohol; amylcinnamyl alcohol; hydroxycitronellal;
    alpha-isomethyl ionone; benzyl salicylate; benzyl benzoate; benzyl cinnamate; anise alcohol = anisyl alcohol;
    butylphenyl methylpropional; hydroxyisohexyl 3-cyclohexene carboxaldehyde; methyl 2-octynoate; linalyl acetate;
    geranyl acetate; benzyl acetate; hexenyl acetate; eugenyl acetate; terpineol; 4-terpineol; terpinolene; pinene;
    alpha-terpinene; beta-caryophyllene; carvone; anethole; vanillin; ethyl vanillin; benzaldehyde; ionone; rose ketones;
    methyldihydrojasmonate; ethylene brassylate; gamma-decalactone; gamma-undecalactone; gamma-nonalactone; 3-hexenol;
    tetramethyl acetyloctahydronaphthalenes; hexamethylindanopyran; hexadecanolactone; acetyl cedrene; santalol; sclareol;
    dimethyl phenethyl acetate; trimethylbenzenepropanol; amyl salicylate; hexyl salicylate; amyl cinnamate; citronellal;
    geranial; farnesal; citrol; cetonal; cuminol; acetoin; hydroxycitronellol; ethyl linalool; maltol; nerol; olibanum;
    dimethylhydroxy furanone; ethyl 2,2-dimethylhydrocinnamal; isopulegol`],
  ['fragrance', 0.01, 0.5, `menthol; menthyl lactate; menthoxypropanediol; menthone glycerin acetal; menthyl pca; camphor;
    menthanediol; methyl diisopropyl propionamide; ethyl menthane carboxamide; eucalyptol; thymol; methyl salicylate;
    vanillyl butyl ether; melaleuca alternifolia leaf oil = tea tree oil; lavandula angustifolia oil = lavender oil;
    mentha piperita oil = peppermint oil`],
];
