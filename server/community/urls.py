from django.urls import path

from community.views import identity, mutes, posts, reactions, reports, system

urlpatterns = [
    path("posts", posts.FeedView.as_view()),
    path("posts/<uuid:id>", posts.PostView.as_view()),
    path("posts/<uuid:id>/replies", posts.RepliesView.as_view()),
    path("posts/<uuid:id>/reactions/<str:kind>", reactions.ReactionView.as_view()),
    path("posts/<uuid:id>/report", reports.ReportView.as_view()),
    path("posts/<uuid:id>/mute", mutes.MuteAuthorView.as_view()),
    path("community/identity", identity.IdentityView.as_view()),
    path("community/mutes", mutes.MuteListView.as_view()),
    path("community/mutes/<slug:handle>", mutes.UnmuteView.as_view()),
    path("events", system.EventsView.as_view()),
    path("health", system.HealthView.as_view()),
]
