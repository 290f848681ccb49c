from django.contrib import admin
from django.urls import include, path

urlpatterns = [path("", include("community.urls")), path("admin/", admin.site.urls)]

handler400 = "community.error_handlers.handle_bad_request"
handler404 = "community.error_handlers.handle_not_found"
handler500 = "community.error_handlers.handle_server_error"
