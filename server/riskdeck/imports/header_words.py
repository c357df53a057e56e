"""The usual words in a risk register's header and footer, in lower case.

Each table starts with English and continues with German, French, Spanish, Italian, Portuguese,
Dutch, the Scandinavian languages, Polish, Czech, Russian, Ukrainian, Greek, Chinese and Japanese.
A word that languages share, accents aside, is listed once. An earlier word is a better match.
Hyphens join the words of a phrase.
"""

RISK_WORDS = """
    risk risks risiko risiken risikos risque risques riesgo riesgos rischio rischi risco riscos
    risico risico's risker risici ryzyko ryzyka ryzyk riziko rizika rizik риск риска риски рисков
    рисковое ризик ризику ризики ризиків κίνδυνος κινδύνου κίνδυνοι 风险 風險 リスク
"""

# "Name of the risk", "Risk name" and "Risikoname" all reduce to "name".
STOP_WORDS = "of the des du de la del di do van het av"

# At the start or end of a header, these leave its meaning unchanged: "Detailed description".
QUALIFIER_WORDS = """
    identified potential key principal main short brief long full detailed
    identifiziertes kurz lang identifié identifiés potentiel détaillée courte identificado
    potencial breve detallada identificato dettagliata detalhada korte zidentyfikowane krótki
    szczegółowy выявленный краткое подробное 主要 潜在 具体 详细 简要
"""

# "risk" stands for a header that is only a risk word, in any language. The words before it
# mean "title"; those after it are weaker evidence.
TITLE_WORDS = """
    title titel titre intitulé libellé título titolo tittel tytuł заголовок τίτλος 标题 標題
    タイトル risk name event summary threat threats hazard hazards scenario issue
    what-could-go-wrong what-can-go-wrong what-could-happen what-are-hazards
    bezeichnung ereignis gefährdung nom événement nombre evento nome naam gebeurtenis namn navn
    nazwa zdarzenie název название наименование событие назва όνομα 名称 名稱 事件 事项 点 项 名
"""

DESCRIPTION_WORDS = """
    description statement details detail beschreibung descriptif descripción descrizione descrição
    omschrijving beschrijving beskrivning beskrivelse opis popis описание опис περιγραφή
    描述 说明 說明 内容 內容 説明
"""

CATEGORY_WORDS = """
    category kategorie catégorie categoría kategori kategoria категория категорія κατηγορία
    类别 類別 分类 分類 カテゴリ カテゴリー type area theme group domain topic typ art bereich feld
    gruppe famille domaine tipo soort rodzaj obszar grupa oblast тип вид группа область
    类型 類型 领域
"""

# Columns that are not imported, but that help to identify the header row.
OTHER_WORDS = """
    # id no nr n ref reference number code rank owner assignee assigned-to raised-by status date
    date-raised score rating level priority likelihood probability impact severity cause
    consequence effect controls mitigation treatment response action actions comments notes
    nummer lfd-nr verantwortlich eigner wahrscheinlichkeit eintrittswahrscheinlichkeit ursache
    auswirkung maßnahme maßnahmen numéro responsable pilote probabilité gravité código probabilidad
    impacto codice responsabile probabilità impatto responsável probabilidade eigenaar kans gevolg
    sannolikhet konsekvens lp właściciel prawdopodobieństwo wpływ skutek номер владелец
    ответственный вероятность влияние 序号 序號 编号 編號 负责人 责任人 责任部门 可能性 概率 影响
    影響 等级 番号
"""

# A sheet's name, once its risk word is removed.
REGISTER_WORDS = """
    risk register log registre registro registo rejestr registr реестр реєстр 登记册 清单
"""

FOOTER_WORDS = """
    legend key scoring scoring-key note notes source total totals average legende hinweis quelle
    summe gesamt leyenda nota notas fuente legenda fonte totale totaal bron razem uwagi итого
    примечание 图例 注 备注 填表说明 合计
"""
