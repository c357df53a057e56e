"""How the project team's opinion moves over three rounds."""

from dev.backend.demo.ratings import TeamOpinion

SCOPE_GROWS = "Scope grows without more time or money"
REQUIREMENTS_MISUNDERSTOOD = "Requirements are misunderstood"
PERMIT_HELD_UP = "A permit or approval is held up"
TEAM_BURNS_OUT = "Long hours burn the team out"
SUPPLIER_LATE = "A supplier delivers late or poorly"
DEFECTS_FOUND_LATE = "Serious defects are found late"
DATA_LOST = "Data is lost or exposed in the changeover"
SCANNERS_FAIL = "Scanners lose signal in the new racking"
DRIVERS_SHORT = "Too few drivers for the moving weekend"

BASE_OPINIONS = {
    SCOPE_GROWS: TeamOpinion(4.7, 4.1, 1.0),
    REQUIREMENTS_MISUNDERSTOOD: TeamOpinion(3.4, 3.9, 0.8),
    "Work takes longer than estimated": TeamOpinion(4.7, 3.0, 0.95),
    "An outside event stops work": TeamOpinion(1.1, 3.1, 0.6),
    "Costs overrun the budget": TeamOpinion(3.1, 3.2, 0.85),
    "Funding is cut or frozen": TeamOpinion(1.2, 4.8, 0.7),
    "Prices rise after the budget is set": TeamOpinion(3.9, 1.9, 0.7),
    "A key person leaves before delivery": TeamOpinion(2.8, 3.6, 0.95, disagreement=1.3),
    "Team members are pulled onto other work": TeamOpinion(4.0, 2.9, 0.85),
    TEAM_BURNS_OUT: TeamOpinion(1.9, 2.7, 0.6),
    "Work falls between teams": TeamOpinion(2.9, 1.3, 0.65),
    "Stakeholders cannot agree on priorities": TeamOpinion(1.9, 2.0, 0.65),
    "Users reject the new way of working": TeamOpinion(2.7, 2.9, 0.9, disagreement=1.2),
    SUPPLIER_LATE: TeamOpinion(2.8, 3.8, 0.8),
    DEFECTS_FOUND_LATE: TeamOpinion(2.2, 3.7, 0.7),
    DATA_LOST: TeamOpinion(2.1, 4.8, 0.9),
    "The launch disrupts everyday business": TeamOpinion(3.9, 4.8, 1.0),
}

FIRST_ROUND_OPINIONS = BASE_OPINIONS | {PERMIT_HELD_UP: TeamOpinion(3.6, 4.2, 0.9)}

SECOND_ROUND_OPINIONS = BASE_OPINIONS | {
    SCOPE_GROWS: TeamOpinion(4.1, 3.9, 1.0),
    REQUIREMENTS_MISUNDERSTOOD: TeamOpinion(2.7, 3.5, 0.8),
    PERMIT_HELD_UP: TeamOpinion(1.2, 3.8, 0.5),
    TEAM_BURNS_OUT: TeamOpinion(2.6, 3.0, 0.7),
    SUPPLIER_LATE: TeamOpinion(3.8, 4.0, 0.95),
    SCANNERS_FAIL: TeamOpinion(3.3, 3.5, 0.9),
}

THIRD_ROUND_OPINIONS = BASE_OPINIONS | {
    SCOPE_GROWS: TeamOpinion(3.2, 3.8, 1.0),
    REQUIREMENTS_MISUNDERSTOOD: TeamOpinion(2.0, 3.1, 0.8),
    TEAM_BURNS_OUT: TeamOpinion(3.6, 3.2, 0.9),
    SUPPLIER_LATE: TeamOpinion(4.8, 4.4, 1.0),
    DEFECTS_FOUND_LATE: TeamOpinion(2.3, 4.1, 0.8),
    SCANNERS_FAIL: TeamOpinion(4.0, 3.8, 0.95),
    DRIVERS_SHORT: TeamOpinion(3.1, 2.2, 0.85),
}
