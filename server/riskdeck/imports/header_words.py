"""The usual words in a risk register's header and footer, in lower case.

Each table starts with English and continues with German, French, Spanish, Italian, Portuguese,
Dutch, the Scandinavian languages, Polish, Czech, Russian, Ukrainian, Greek, Chinese and Japanese.
A word that languages share, accents aside, is listed once. An earlier word is a better match.
"""

RISK_WORDS = """
    risk risks risiko risiken risikos risque risques riesgo riesgos rischio rischi risco riscos
    risico risico's risker risici ryzyko ryzyka riziko rizika риск риска риски ризик ризику ризики
    κίνδυνος κινδύνου κίνδυνοι 风险 風險 リスク
"""

# "Name of the risk", "Risk name" and "Risikoname" all reduce to "name".
STOP_WORDS = "of the des du de la del di do van het av"

# "risk" stands for a header that is only a risk word, in any language. The words before it
# mean "title"; those after it are weaker evidence.
TITLE_WORDS = """
    title titel titre intitulé libellé título titolo tittel tytuł заголовок τίτλος 标题 標題
    タイトル risk name event summary threat hazard scenario issue identified potential key
    bezeichnung ereignis gefährdung nom événement nombre evento nome naam gebeurtenis namn navn
    nazwa název название наименование назва όνομα 名称 名稱 事件 事项 点 项 名
"""

DESCRIPTION_WORDS = """
    description statement details detail beschreibung descriptif descripción descrizione descrição
    omschrijving beschrijving beskrivning beskrivelse opis popis описание опис περιγραφή
    描述 说明 說明 内容 內容 説明
"""

CATEGORY_WORDS = """
    category kategorie catégorie categoría kategori kategoria категория категорія κατηγορία
    类别 類別 分类 分類 カテゴリ カテゴリー type area theme group domain topic typ art bereich
    famille domaine tipo soort rodzaj тип вид 类型 類型
"""

# Columns that are not imported, but that help to identify the header row.
OTHER_WORDS = """
    # id no nr n ref reference number code rank owner status date score rating level priority
    likelihood probability impact severity cause consequence mitigation response action actions
    comments notes nummer verantwortlich wahrscheinlichkeit eintrittswahrscheinlichkeit auswirkung
    maßnahme maßnahmen numéro responsable probabilité gravité código probabilidad impacto codice
    responsabile probabilità impatto responsável probabilidade eigenaar kans gevolg sannolikhet
    konsekvens lp prawdopodobieństwo wpływ номер владелец вероятность влияние
    序号 序號 编号 編號 负责人 责任人 可能性 概率 影响 影響 等级 番号
"""

FOOTER_WORDS = """
    legend key note notes source total totals legende hinweis quelle summe gesamt leyenda nota
    notas fuente legenda fonte totale totaal bron razem uwagi итого примечание 图例 注 备注 合计
"""
