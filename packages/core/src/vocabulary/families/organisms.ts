import { setOf } from '../words';

/** Genera whose oil is an essential oil, unless it is pressed from the seed. */
export const AROMATIC_GENERA =
  setOf(`abies amyris aniba anthemis artemisia boswellia cananga cedrus chamaecyparis
  chamomilla cinnamomum cistus citrus commiphora coriandrum cupressus cymbopogon elettaria eucalyptus eugenia ferula
  foeniculum helichrysum illicium jasminum juniperus laurus lavandula leptospermum lippia litsea matricaria melaleuca
  melissa mentha myristica myrtus ocimum origanum pelargonium picea pimenta pinus piper pogostemon rosmarinus salvia
  santalum styrax tagetes tanacetum thymus vetiveria zingiber`);

/** Plants, algae and fungi that cosmetics often use. Rarer ones are known by the look of their Latin. */
export const GENERA =
  setOf(`acacia acer achillea acmella actinidia adansonia aesculus aframomum agastache agave
  alaria albizia alchemilla aleurites allium aloe alpinia althaea amaranthus amorphophallus anacardium ananas angelica
  anigozanthos apium arachis arctium arctostaphylos argania arnica ascophyllum aspalathus asparagopsis astragalus
  astrocaryum avena azadirachta bambusa bertholletia beta betula bidens bixa boerhavia borago brassica buddleja
  bupleurum butyrospermum caesalpinia calendula calophyllum camelina camellia cannabis capsicum carica carthamus carum
  cassia castanea caulerpa centaurea centella ceratonia cereus chenopodium chlorella chondrus chrysanthemum cichorium
  citrullus cladosiphon cnidium coccinia cocos codium coffea coix coleus copernicia coptis corallina cornus corylus
  crambe crataegus crithmum crocus cucumis cucurbita curcuma cyamopsis cynara daucus dendrobium dioscorea diospyros
  dunaliella echinacea echium ecklonia eclipta elaeis epilobium equisetum eriobotrya eryngium euphorbia euterpe evodia
  fagus ficus fragaria fucus ganoderma garcinia gardenia gentiana geranium ginkgo gleditsia glycine glycyrrhiza
  gossypium haematococcus hamamelis hedera helianthus hibiscus hippophae hordeum houttuynia humulus hypericum ilex
  ipomoea iris juglans kigelia laminaria lens lentinus leontopodium lilium limnanthes linum lithospermum lithothamnion
  lithothamnium lonicera luffa lupinus lycium macadamia macrocystis magnolia malpighia malus malva mangifera mauritia
  medicago melia momordica morinda moringa morus musa myrciaria myrothamnus narcissus nasturtium nelumbo nigella
  nymphaea oenothera olea ophiopogon opuntia orbignya orchis oryza paeonia palmaria panax papaver passiflora paullinia
  perilla persea phaseolus phellodendron phoenix phyllanthus physalis pistacia pisum plantago plukenetia polygonum
  poria porphyra portulaca prunus psidium psoralea pueraria punica pyrus quercus quillaja raphanus rehmannia rheum
  rhodiola rhododendron rhus ribes ricinus rosa rubus rumex ruscus saccharum salicornia salix sambucus sapindus
  sargassum saxifraga schisandra sclerocarya scutellaria sesamum shorea sigesbeckia silybum simmondsia solanum sophora
  sorghum spilanthes spinacia spiraea spirulina stellaria stevia swertia symphytum tamarindus taraxacum terminalia theobroma tilia
  tremella trifolium trigonella triticum tropaeolum tuber ulmus ulva undaria urtica vaccinium vanilla verbena viola
  vitex vitis withania yucca zanthoxylum zea ziziphus zizyphus artemia balanites daphne kalanchoe litchi myroxylon nicotiana
  phragmites schinus secale sisymbrium spondias tricholoma uncaria`);

export const MICROBES = setOf(`alteromonas aspergillus aureobasidium bacillus bifida candida galactomyces
  kluyveromyces lactobacillus lactococcus leuconostoc micrococcus monascus pichia pseudoalteromonas pseudozyma
  rhizopus saccharomyces schizosaccharomyces sphingomonas streptococcus thermus vibrio vitreoscilla xylinum yeast`);

/** The words of English names for what is extracted, pressed or fermented. */
export const COMMON_WORDS =
  setOf(`acai acerola algae almond amber apple apricot argan avocado bamboo banana baobab
  barley basil beet bergamot berry bilberry birch bitter black blackberry blueberry borage broccoli buckthorn cactus
  cane carrot castor caviar cedarwood chamomile cherry chia cinnamon clove cocoa coconut coffee collagen copper corn
  cottonseed cranberry cucumber egg elastin evening fig flax frankincense ginger ginseng grape grapefruit grapevine
  green hazel hazelnut hemp honey iron jasmine jojoba kelp kiwi lavender lemon lemongrass licorice lime linseed lotus
  lupine magnesium malt orchid wine malachite mango maple marula meadowfoam milk mint molasses mushroom neem neroli oat olive orange
  palm papaya patchouli pea peach peanut pearl peppermint pineapple placental plankton plum pomegranate potato primrose
  propolis pumpkin quinoa radish rapeseed raspberry red rice rose rosehip rosemary safflower sage salt sandalwood sea
  seaweed sesame shea silicon silk soy soybean soymilk spearmint strawberry sugar sugarcane sunflower sweet tamanu
  tangerine tea thyme tomato tree turmeric vegetable walnut watermelon wheat whip white willow witch yogurt zinc`);

export const PLANT_PARTS =
  setOf(`adventitious bark bean bran branch bud bulb callus cell cone culture fiber flower
  fruit fruiting body germ gum heartwood herb hull husk juice kernel leaf leafcake lees meal meristem mycelium needle
  nut peel pericarp petal phytoplacenta pod pollen pulp resin rhizome rind root sap sclerotium seed seedcake shell
  shoot skin sporocarp sprout stalk stem stigma straw thallus trunk twig vine whole plant wood xylem`);
