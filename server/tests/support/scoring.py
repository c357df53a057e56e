from uuid import uuid4

from riskdeck.results.scoring import RatingTotals, RiskRatings, score_risks


def build_totals(ratings):
    likelihoods, impacts = zip(*ratings, strict=True)
    products = [likelihood * impact for likelihood, impact in ratings]
    return RatingTotals(
        likelihood_counts=[likelihoods.count(rating) for rating in range(1, 6)],
        impact_counts=[impacts.count(rating) for rating in range(1, 6)],
        product_sum=sum(products),
        squared_product_sum=sum(product**2 for product in products),
    )


def score_titles(ratings_by_title, submission_count=200, is_closed=False):
    """Score risks given as {title: [(likelihood, impact), ...]}."""
    risks = [
        RiskRatings(uuid4(), title, build_totals(ratings) if ratings else None)
        for title, ratings in ratings_by_title.items()
    ]
    return score_risks(risks, submission_count, is_closed=is_closed)


def score_ratings(ratings, **options):
    return score_titles({"Risk": ratings}, **options)[0]
