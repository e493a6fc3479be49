<!-- The paths of src/components/common/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/logo_book"
        android:pathData="M39,32h2v44h-2a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4zM43,32h26a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-26z" />
    <path
        android:fillColor="@color/logo_bookmark"
        android:pathData="M62,32h6v9l-3,-2.5l-3,2.5z" />
    <path
        android:pathData="M51,46h14M51,52h14M54,46c8,0 8,12 0,12h-3l10,9"
        android:strokeColor="@color/logo_background"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>
