<!-- The logo as an outline, because Android uses only this drawable's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group
        android:translateX="-27"
        android:translateY="-27">
        <path
            android:fillColor="@color/logo_book"
            android:pathData="M62,32h6v9l-3,-2.5l-3,2.5z" />
        <path
            android:pathData="M39,32h30a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-30a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4zM43,32v44M51,46h14M51,52h14M54,46c8,0 8,12 0,12h-3l10,9"
            android:strokeColor="@color/logo_book"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.2" />
    </group>
</vector>
