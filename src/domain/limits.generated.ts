// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const LIMITS = {
    "Email": {
        "maxLength": 254
    },
    "NewPassword": {
        "minLength": 8,
        "maxLength": 72
    },
    "DisplayName": {
        "minLength": 1,
        "maxLength": 30
    },
    "Rating": {
        "minimum": 0,
        "maximum": 10
    },
    "OwnedPart": {
        "customName": {
            "minLength": 1,
            "maxLength": 80
        },
        "customSeries": {
            "maxLength": 80
        },
        "customWeightG": {
            "minimum": 0.01,
            "maximum": 500
        },
        "quantity": {
            "minimum": 1,
            "maximum": 99
        },
        "notes": {
            "maxLength": 500
        }
    },
    "Combo": {
        "name": {
            "minLength": 1,
            "maxLength": 40
        },
        "partIds": {
            "maxItems": 4
        },
        "notes": {
            "maxLength": 2000
        }
    },
    "LaunchSession": {
        "technique": {
            "maxLength": 30
        },
        "sensorId": {
            "maxLength": 80
        }
    },
    "Launch": {
        "rpm": {
            "minimum": 1,
            "maximum": 30000
        }
    },
    "Opponent": {
        "name": {
            "minLength": 1,
            "maxLength": 40
        },
        "analysis": {
            "maxLength": 2000
        }
    },
    "Battle": {
        "opponentComboText": {
            "maxLength": 80
        }
    },
    "Match": {
        "eventName": {
            "maxLength": 80
        },
        "opponentComboText": {
            "maxLength": 80
        },
        "myPoints": {
            "minimum": 0,
            "maximum": 7
        },
        "theirPoints": {
            "minimum": 0,
            "maximum": 7
        },
        "battles": {
            "maxItems": 30
        },
        "notes": {
            "maxLength": 2000
        }
    }
} as const
