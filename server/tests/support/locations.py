from datetime import timedelta

from fieldroom.core.clock import get_utc_now


def build_ping(lat=55.0, age=timedelta()):
    return {"lat": lat, "lng": -4.0, "accuracyM": 5, "at": (get_utc_now() - age).isoformat()}
